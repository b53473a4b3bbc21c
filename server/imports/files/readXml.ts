import { SaxesParser } from "saxes";

import { createFileError } from "./sourceTable";

const MAX_DEPTH = 64;

/** The parser holds a whole tag or text in memory. A KML outline of 20,000 points is about 1 MB. */
const MAX_NODE_BYTES = 2 * 1024 * 1024;

export type XmlAttributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. */
interface XmlHandlers {
  onOpen?: (name: string, attributes: XmlAttributes, parentName: string | undefined) => void;
  /** `text` is the content of an element that has no child elements. */
  onClose?: (name: string, text: string, parentName: string | undefined) => void;
}

/** Streams a UTF-8 document to `handlers`. Entities that a DOCTYPE defines are never expanded. */
export async function readXml(
  chunks: AsyncIterable<Buffer>,
  { onOpen, onClose }: XmlHandlers,
): Promise<void> {
  const parser = new SaxesParser();
  const openNames: string[] = [];
  let text = "";
  let nodeBytes = 0;

  function appendText(addedText: string): void {
    text += addedText;
  }

  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("opentag", (tag) => {
    if (openNames.length === MAX_DEPTH) throw createFileError("The file is nested too deeply");
    const name = tag.name.slice(tag.name.indexOf(":") + 1);
    onOpen?.(name, tag.attributes, openNames.at(-1));
    openNames.push(name);
    text = "";
  });
  parser.on("closetag", () => {
    const name = openNames.pop() ?? "";
    onClose?.(name, text, openNames.at(-1));
    text = "";
    nodeBytes = 0;
  });
  parser.on("error", (error) => {
    throw createFileError(`The file is not valid XML. Export it again (${error.message})`);
  });

  const decoder = new TextDecoder();
  for await (const chunk of chunks) {
    nodeBytes += chunk.length;
    if (nodeBytes > MAX_NODE_BYTES) {
      throw createFileError("One value or outline in the file is too long. Simplify or remove it");
    }
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.close();
}
