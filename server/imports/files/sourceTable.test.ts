import { range } from "es-toolkit";

import { RowList } from "./sourceTable";

const ROWS = range(2500).map((index) => ({ rowNumber: index + 2, cells: [`Café\n${index}`, ""] }));

function buildRowList() {
  const rowList = new RowList();
  for (const row of ROWS) rowList.addRow(row);
  return rowList;
}

it("returns each row of several blocks unchanged", () => {
  expect(buildRowList().listFirstRows(Infinity)).toEqual(ROWS);
});

it.each([2500, 3000])("throws for the index %i, which is after the last row", (index) => {
  expect(() => buildRowList().getRow(index)).toThrow(RangeError);
});
