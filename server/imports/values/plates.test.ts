import { plateSchema } from "@shared/schemas/common";
import { assertCellProperty } from "@test/support/cellProperties";

import { parsePlate } from "./plates";

describe("parsePlate", () => {
  it.each([
    ["ab12 cde", "AB12CDE"],
    ["AL&SUE", "ALSUE"],
    ["MAR-21", "MAR21"],
    ["12-34-56", "123456"],
  ])("reads %s", (text, expectedPlate) => {
    expect(parsePlate(text)).toBe(expectedPlate);
  });

  it.each(["21-Mar", "Oct-62", "7-Dec-27", "2027-03-21", "21.03.2027", "1.20E+35"])(
    "refuses %s as converted by a spreadsheet",
    (text) => {
      expect(() => parsePlate(text)).toThrow("A spreadsheet has turned this plate into");
    },
  );

  it("returns a normalised plate or a cell error for any text", () => {
    assertCellProperty(
      parsePlate,
      /^[A-Za-z0-9öß&. -]{0,14}$/,
      (plate) => plateSchema.parse(plate) === plate,
    );
  });
});
