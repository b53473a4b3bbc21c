import path from "node:path";

import { readXml } from "./readXml";
import { createFileError } from "./sourceTable";
import {
  type CellContext,
  EPOCH_1900_MS,
  EPOCH_1904_MS,
  type NumberFormat,
  parseNumberFormat,
  unescapeText,
} from "./workbookCells";
import type { ZipArchive } from "./zipArchive";

export const WORKBOOK_ENTRY_NAME = "xl/workbook.xml";
const RELATIONSHIPS_ENTRY_NAME = "xl/_rels/workbook.xml.rels";

// Unlike a sheet, these parts stay in memory.
const MAX_INDEX_MEGABYTES = 2;
const MAX_STYLES_MEGABYTES = 10;
const MAX_SHARED_STRINGS_MEGABYTES = 60;
const MAX_SHARED_STRING_COUNT = 1_500_000;

export interface Workbook extends CellContext {
  /** The visible sheets, in the order of their tabs. */
  sheets: { name: string; entryName: string }[];
}

/** Maps the id of each relationship, and its type such as `styles`, to the name of its entry. */
async function readEntryNames(archive: ZipArchive): Promise<Map<string, string>> {
  const entryNames = new Map<string, string>();
  await readXml(archive.readEntry(RELATIONSHIPS_ENTRY_NAME, MAX_INDEX_MEGABYTES), {
    onOpen: (name, { Id: id = "", Type: type = "", Target: target = "" }) => {
      if (name !== "Relationship") return;
      const entryName = path.posix.resolve("/xl", target).slice(1);
      entryNames.set(id, entryName).set(path.posix.basename(type), entryName);
    },
  });
  return entryNames;
}

async function readSharedStrings(archive: ZipArchive, entryName: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  let runsText = "";
  await readXml(archive.readEntry(entryName, MAX_SHARED_STRINGS_MEGABYTES), {
    onClose: (name, text, parentName) => {
      // `rPh` holds the pronunciation of Japanese text.
      if (name === "t" && parentName !== "rPh") runsText += text;
      if (name !== "si") return;
      if (sharedStrings.length === MAX_SHARED_STRING_COUNT) {
        throw createFileError("The workbook holds too much text. Remove unused sheets and columns");
      }
      sharedStrings.push(unescapeText(runsText));
      runsText = "";
    },
  });
  return sharedStrings;
}

async function readNumberFormats(archive: ZipArchive, entryName: string): Promise<NumberFormat[]> {
  const customFormats = new Map<string, NumberFormat>();
  const cellFormats: NumberFormat[] = [];
  await readXml(archive.readEntry(entryName, MAX_STYLES_MEGABYTES), {
    onOpen: (_name, { numFmtId: formatId = "0", formatCode }, parentName) => {
      if (parentName === "numFmts") {
        customFormats.set(formatId, parseNumberFormat(formatId, formatCode));
      } else if (parentName === "cellXfs") {
        cellFormats.push(customFormats.get(formatId) ?? parseNumberFormat(formatId, undefined));
      }
    },
  });
  return cellFormats;
}

/** Reads everything in an .xlsx file that is needed to read one of its sheets. */
export async function readWorkbook(archive: ZipArchive): Promise<Workbook> {
  const entryNames = await readEntryNames(archive);
  const sheets: Workbook["sheets"] = [];
  let epochMs = EPOCH_1900_MS;
  await readXml(archive.readEntry(WORKBOOK_ENTRY_NAME, MAX_INDEX_MEGABYTES), {
    onOpen: (name, attributes) => {
      const { date1904, state = "visible" } = attributes;
      if (date1904 === "1" || date1904 === "true") epochMs = EPOCH_1904_MS;
      if (name !== "sheet" || state !== "visible") return;
      const [, id = ""] = Object.entries(attributes).find(([key]) => key.endsWith(":id")) ?? [];
      sheets.push({ name: attributes.name ?? "", entryName: entryNames.get(id) ?? "" });
    },
  });

  const stringsEntryName = entryNames.get("sharedStrings");
  const stylesEntryName = entryNames.get("styles");
  return {
    sheets,
    epochMs,
    sharedStrings: stringsEntryName ? await readSharedStrings(archive, stringsEntryName) : [],
    numberFormats: stylesEntryName ? await readNumberFormats(archive, stylesEntryName) : [],
  };
}
