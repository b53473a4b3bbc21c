import { buildWorkbook, buildZipFile, CELL_STYLES } from "@test/factories/workbook";

import { readMapFile, readSpreadsheet } from "./readTable";

const KNOWN_COLUMN_NAMES = ["code", "amount"];

describe("reading a workbook", () => {
  async function readCell(xml, workbookProperties) {
    const workbook = buildWorkbook({ Codes: [["code"], [{ xml }]] }, workbookProperties);
    const { rows } = await readSpreadsheet(workbook, KNOWN_COLUMN_NAMES);
    return rows.getRow(0).cells[0];
  }

  it.each([
    ["a date", `<c s="${CELL_STYLES.date}"><v>46477</v></c>`, "2027-03-31"],
    [
      "a time",
      `<c s="${CELL_STYLES.dateTime}"><v>46477.729166666664</v></c>`,
      "2027-03-31T17:30:00",
    ],
    ["a leading zero", `<c s="${CELL_STYLES.twoDigits}"><v>1</v></c>`, "01"],
    ["an amount", `<c s="${CELL_STYLES.currency}"><v>70.099999999999994</v></c>`, "70.1"],
    ["a formula", "<c><f>35*2</f><v>70</v></c>", "70"],
    ["a formula without a result", "<c><f>35*2</f><v/></c>", "#UNCALCULATED"],
    ["an error", '<c t="e"><v>#N/A</v></c>', "#N/A"],
    ["rich text", '<c t="inlineStr"><is><r><t>Bus </t></r><r><t>stop</t></r></is></c>', "Bus stop"],
  ])("reads %s", async (_description, xml, expectedText) => {
    expect(await readCell(xml)).toBe(expectedText);
  });

  it("reads a date in the 1904 system", async () => {
    expect(await readCell(`<c s="${CELL_STYLES.date}"><v>45015</v></c>`, 'date1904="1"')).toBe(
      "2027-03-31",
    );
  });

  it("finds a header with a line break below a title", async () => {
    const workbook = buildWorkbook({
      Codes: [["Charges 2027"], [], ["Code", "Amount\n(GBP)"], [14, 70]],
    });

    const { columns, rows } = await readSpreadsheet(workbook, KNOWN_COLUMN_NAMES);

    expect(columns).toEqual(["Code", "Amount (GBP)"]);
    expect([...rows]).toEqual([{ rowNumber: 4, cells: ["14", "70"] }]);
  });

  it("keeps the position of a cell after an omitted one", async () => {
    const workbook = buildWorkbook({
      Codes: [
        ["code", "note", "amount"],
        [14, { xml: '<c r="C2"><v>70</v></c>' }],
      ],
    });

    const { rows } = await readSpreadsheet(workbook, KNOWN_COLUMN_NAMES);

    expect(rows.getRow(0).cells).toEqual(["14", "", "70"]);
  });

  it("names the sheets when the chosen one is absent", async () => {
    const workbook = buildWorkbook({ North: [], South: [] });

    await expect(readSpreadsheet(workbook, [], "East")).rejects.toThrow("It has: North, South");
  });

  it.each([
    ["an .xls file", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), "old .xls"],
    ["an OpenDocument file", () => buildZipFile({ "content.xml": "" }), "not an .xlsx"],
    ["a truncated workbook", () => buildWorkbook({ Codes: [] }).subarray(0, 200), "damaged"],
    [
      "a part that unpacks beyond its limit",
      () =>
        buildZipFile({
          "xl/workbook.xml": "",
          "xl/_rels/workbook.xml.rels": " ".repeat(3_000_000),
        }),
      "unpacks to more than",
    ],
    [
      "one long string in many cells",
      () => buildWorkbook({ Codes: Array(3000).fill(["x".repeat(30_000)]) }),
      "too much text",
    ],
  ])("refuses %s", async (_description, buildFile, expectedMessage) => {
    await expect(readSpreadsheet(buildFile(), [])).rejects.toThrow(expectedMessage);
  });
});

describe("reading KML", () => {
  const KML = `<?xml version="1.0"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Zones</name><Folder><Placemark>
      <name><![CDATA[Quay & Harbour]]></name>
      <ExtendedData><Data name="Ward"><value>Old Town</value></Data></ExtendedData>
      <Polygon>
        <outerBoundaryIs><LinearRing><coordinates>0,0,5 9,0,5 0,9,5 0,0,5</coordinates></LinearRing></outerBoundaryIs>
        <innerBoundaryIs><LinearRing><coordinates>1, 1 2, 1 1, 2 1, 1</coordinates></LinearRing></innerBoundaryIs>
      </Polygon>
    </Placemark></Folder></Document></kml>`;

  it.each([
    ["KML", Buffer.from(KML)],
    ["KMZ", buildZipFile({ "doc.kml": KML })],
  ])("reads a placemark's name and extended data from %s", async (_format, file) => {
    const { columns, rows } = await readMapFile(file);

    expect(columns).toEqual(["name", "Ward"]);
    expect(rows.getRow(0).cells).toEqual(["Quay & Harbour", "Old Town"]);
  });

  it("keeps a polygon's hole", async () => {
    const { rows } = await readMapFile(Buffer.from(KML));

    expect(rows.getRow(0).geometryText).toContain(
      "[[[0,0],[9,0],[0,9],[0,0]],[[1,1],[2,1],[1,2],[1,1]]]",
    );
  });

  it.each([
    [
      "an entity that it defines",
      '<!DOCTYPE kml [<!ENTITY a "b">]><kml>&a;</kml>',
      "not valid XML",
    ],
    ["a missing end", KML.slice(0, -20), "not valid XML"],
    ["deep nesting", `<kml>${"<Folder>".repeat(100)}`, "nested too deeply"],
    ["another root element", "<gpx/>", "not KML"],
  ])("refuses a file with %s", async (_description, text, expectedMessage) => {
    await expect(readMapFile(Buffer.from(text))).rejects.toThrow(expectedMessage);
  });
});

describe("reading GeoJSON", () => {
  const GEOMETRY_TEXT = '{"type":"LineString","coordinates":[[0,0],[1,1]]}';
  const FEATURE_TEXT = `{"type":"Feature","geometry":${GEOMETRY_TEXT}}`;

  it.each([
    ["a geometry", GEOMETRY_TEXT],
    ["a feature", FEATURE_TEXT],
    [
      "a collection after a byte order mark",
      `\uFEFF{"features":[${FEATURE_TEXT}],"type":"FeatureCollection"}\n`,
    ],
  ])("reads %s", async (_description, text) => {
    const { rows } = await readMapFile(Buffer.from(text));

    expect([...rows]).toMatchObject([{ geometryText: GEOMETRY_TEXT }]);
  });

  // None of these is complete JSON, so only a reader that stops early gives the expected message.
  it.each([
    ["an empty object as a feature", '{"features":[{},', "not a GeoJSON Feature"],
    [
      "too many features",
      `{"features":[${'{"type":"Feature"},'.repeat(200_001)}`,
      "more than 200,000",
    ],
    [
      "a feature that is too large",
      `{"features":[{"geometry":[${"[],".repeat(200_000)}`,
      "20,000 points",
    ],
    ["deep nesting", `{"features":${"[".repeat(100)}`, "nested too deeply"],
  ])("stops at %s", async (_description, text, expectedMessage) => {
    await expect(readMapFile(Buffer.from(text))).rejects.toThrow(expectedMessage);
  });

  it("refuses a truncated collection", async () => {
    const text = `{"type":"FeatureCollection","features":[${FEATURE_TEXT}`;

    await expect(readMapFile(Buffer.from(text))).rejects.toThrow("incomplete");
  });
});
