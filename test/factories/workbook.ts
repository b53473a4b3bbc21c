import { escape, mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** The values of a cell's `s` attribute in `STYLES_XML`. */
export const CELL_STYLES = { date: 1, dateTime: 2, twoDigits: 3, currency: 4 };

const STYLES_XML = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="dd/mm/yyyy\\ hh:mm"/>
    <numFmt numFmtId="165" formatCode="00"/>
    <numFmt numFmtId="166" formatCode="&quot;USD&quot;#,##0.00;[Red]\\-#,##0.00"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs>${[0, 14, 164, 165, 166].map((id) => `<xf numFmtId="${id}"/>`).join("")}</cellXfs>
</styleSheet>`;

/** A shared string, a number, or the XML of a `c` element. */
type Cell = string | number | { xml: string };

export function buildZipFile(entries: Record<string, string>): Buffer<ArrayBuffer> {
  return Buffer.from(
    zipSync(
      mapValues(entries, (text) => strToU8(text)),
      { level: 1 },
    ),
  );
}

/** Builds an .xlsx file from the rows of each sheet, by sheet name. */
export function buildWorkbook(
  sheets: Record<string, Cell[][]>,
  workbookProperties = "",
): Buffer<ArrayBuffer> {
  const stringIndexes = new Map<string, number>();

  function buildCellXml(cell: Cell): string {
    if (typeof cell === "object") return cell.xml;
    if (typeof cell === "number") return `<c><v>${cell}</v></c>`;
    if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
    return `<c t="s"><v>${stringIndexes.get(cell)}</v></c>`;
  }

  const entries: Record<string, string> = { "xl/styles.xml": STYLES_XML };
  const sheetElements: string[] = [];
  const relationships = ["styles", "sharedStrings"].map(
    (type) => `<Relationship Id="r${type}" Type="${RELATIONSHIPS}/${type}" Target="${type}.xml"/>`,
  );
  for (const [index, [name, rows]] of Object.entries(sheets).entries()) {
    const target = `worksheets/sheet${index}.xml`;
    const rowElements = rows.map((cells) => `<row>${cells.map(buildCellXml).join("")}</row>`);
    entries[`xl/${target}`] =
      `<worksheet><sheetData>${rowElements.join("")}</sheetData></worksheet>`;
    sheetElements.push(`<sheet name="${escape(name)}" r:id="r${index}"/>`);
    relationships.push(
      `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/worksheet" Target="${target}"/>`,
    );
  }

  const stringElements = [...stringIndexes.keys()].map((text) => `<si><t>${escape(text)}</t></si>`);
  return buildZipFile({
    ...entries,
    "xl/sharedStrings.xml": `<sst>${stringElements.join("")}</sst>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationships.join("")}</Relationships>`,
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}"><workbookPr ${workbookProperties}/><sheets>${sheetElements.join("")}</sheets></workbook>`,
  });
}
