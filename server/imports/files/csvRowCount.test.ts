import { countCsvRows } from "./csvRowCount";

describe("countCsvRows", () => {
  it.each([
    ["CRLF", "01;70\r\n02;50\r\n"],
    ["no final line break", "01;70\n02;50"],
    ["blank rows", '01;70\n\n ; \n"";""\n02;50'],
    ["a line break in a quoted value", '"Bus\n""stop""\nbay";70\n02;50'],
  ])("counts two rows in a file with %s", async (_description, text) => {
    expect(await countCsvRows(Buffer.from(text), ";")).toBe(2);
  });
});
