import { readChunks } from "./readChunks";

const [QUOTE, CARRIAGE_RETURN, LINE_FEED] = Buffer.from('"\r\n');
const WHITESPACE = " \t";

/** Counts the rows that have any text, many times faster than the parser reads them. */
export async function countCsvRows(content: Buffer, delimiter: string): Promise<number> {
  const blankBytes = new Set(Buffer.from(WHITESPACE + delimiter));
  let rowCount = 0;
  let isQuoted = false;
  let isRowCounted = false;

  function readByte(byte: number): void {
    if (byte === QUOTE) {
      isQuoted = !isQuoted;
    } else if (byte === CARRIAGE_RETURN || byte === LINE_FEED) {
      if (!isQuoted) isRowCounted = false;
    } else if (!isRowCounted && !blankBytes.has(byte)) {
      isRowCounted = true;
      rowCount += 1;
    }
  }

  for await (const chunk of readChunks(content)) chunk.forEach(readByte);
  return rowCount;
}
