import fc from "fast-check";

import { measureText, wrapText } from "./textLayout";

const FONT_SIZE = 20;
const MAX_WIDTH = measureText("0123456789", FONT_SIZE);

describe("wrapText", () => {
  it.each([
    ["breaks between words", "0123 4567 8901", ["0123 4567", "8901"]],
    ["splits a long word without a hyphen", "0123456789012", ["0123456789", "012"]],
    ["splits an address after a slash", "01/234/567890", ["01/234/", "567890"]],
    ["keeps line breaks and empty lines", "01\n\n23", ["01", "", "23"]],
    ["composes a combining accent with its letter", "O\u0308", ["Ö"]],
  ])("%s", (_behaviour, text, expectedLines) => {
    expect(wrapText(text, FONT_SIZE, MAX_WIDTH)).toEqual(expectedLines);
  });

  it("returns no line wider than maxWidth for any text", () => {
    fc.assert(
      fc.property(fc.string({ size: "medium" }), (text) =>
        wrapText(text, FONT_SIZE, MAX_WIDTH).every(
          (line) => measureText(line, FONT_SIZE) <= MAX_WIDTH,
        ),
      ),
      { seed: 1 },
    );
  });
});
