import { parseNumberInput } from "./numberInput";

describe("parseNumberInput", () => {
  it.each([
    ["7", 7],
    [" 7.5 ", 7.5],
    ["2,5", 2.5],
    ["-5", -5],
    ["−1.987", -1.987],
  ])("reads %j as %d", (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it("returns null for blank text", () => {
    expect(parseNumberInput(" ")).toBeNull();
  });

  it.each(["1,000", "1 5", "1h30", "1e3", "0x10", "7.5.1", "-"])("returns NaN for %j", (text) => {
    expect(parseNumberInput(text)).toBeNaN();
  });
});
