import fc from "fast-check";

import { buildFieldData } from "./fieldData";

describe("buildFieldData", () => {
  it.each([
    ["escapes the escape character", "_5E", "_5F5E"],
    ["encodes a non-ASCII character as UTF-8", "€", "_E2_82_AC"],
    ["replaces a backslash", "A\\&B", "A/&B"],
    ["removes control characters", "A\x02\x10B", "AB"],
  ])("%s", (_behaviour, text, expectedData) => {
    expect(buildFieldData(text)).toBe(`^FH^FD${expectedData}^FS`);
  });

  it("outputs printable ASCII without a command prefix for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (text) => {
        const data = buildFieldData(text).slice("^FH^FD".length, -"^FS".length);

        expect(data).not.toMatch(/[\^~]|[^ -~]/);
      }),
      { seed: 1 },
    );
  });
});
