import { MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { readCsvTable } from "./csvTable";

async function readCsv(text, encoding = "utf8") {
  const { columns, rows } = await readCsvTable(Buffer.from(text, encoding), ["code", "amount"]);
  return { columns, rows: [...rows] };
}

describe("readCsvTable", () => {
  it.each([
    ["semicolons", "code;amount\n01;70"],
    ["tabs", "code\tamount\n01\t70"],
    ["a byte order mark and CRLF", "\uFEFFcode,amount\r\n01,70\r\n"],
    ["a title row", "Charges, 2027\n\ncode,amount\n01,70"],
    ["a byte order mark and a title row", "\uFEFFGebühren\r\ncode,amount\r\n01,70"],
    ["a separator hint", "sep=;\ncode;amount\n01;70"],
    ["blank rows", "code,amount\n\n  \n01,70\n,\n"],
    ["quotes and spaces", '"code"; "amount"\n"01"; "70"'],
  ])("reads a file with %s", async (_description, text) => {
    expect(await readCsv(text)).toMatchObject({
      columns: ["code", "amount"],
      rows: [{ cells: ["01", "70"] }],
    });
  });

  it("keeps an empty cell between tabs", async () => {
    const { rows } = await readCsv("code\tnote\tamount\n01\t\t70");

    expect(rows[0].cells).toEqual(["01", "", "70"]);
  });

  it("finds a header whose names it does not know", async () => {
    const { columns } = await readCsv(
      "Katalog\nNummer;Text;Betrag\n01;Halten, Parken;7,50\n02;Gehweg;55,00",
    );

    expect(columns).toEqual(["Nummer", "Text", "Betrag"]);
  });

  it("numbers rows as a spreadsheet does", async () => {
    const { rows } = await readCsv('Title\ncode,amount\n"0\n1",70\n\n02,50');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  it.each([
    ["an unquoted separator", "code,amount\n01,1,250.50", "It has 3 columns"],
    ["a missing cell", "code,amount\n01,70\n02", "It has 1 column"],
  ])("marks the row with %s", async (_description, text, expectedMessage) => {
    const { rows } = await readCsv(text);

    expect(rows.at(-1).layoutError).toContain(expectedMessage);
  });

  it.each([
    ["an open quote", 'code,amount\n01,70\n"02,50\n03,60', "Row 3: It is not valid CSV"],
    ["no content", "", "empty"],
  ])("refuses a file with %s", async (_description, text, expectedMessage) => {
    await expect(readCsv(text)).rejects.toThrow(expectedMessage);
  });

  it("says how to save a file that is not UTF-8", async () => {
    await expect(readCsv("code,amount\n01,£70", "latin1")).rejects.toThrow("CSV UTF-8");
  });

  it("refuses one row more than the limit", async () => {
    const text = `code,amount\n${"01,70\n".repeat(MAX_IMPORT_ROW_COUNT + 1)}`;

    await expect(readCsv(text)).rejects.toThrow("more than 200,000 rows");
  });
});
