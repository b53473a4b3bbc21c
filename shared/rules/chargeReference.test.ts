import fc from "fast-check";

import { formatReference, getChargeReference, normaliseReference } from "./chargeReference";

describe("getChargeReference", () => {
  it.each([
    ["00000000-0000-4000-8000-000000000021", "0000000011"],
    ["ffffffff-ffff-4fff-bfff-ffffffffffff", "ZZZZZZZZZZ"],
  ])("encodes the last 50 bits of %s", (chargeId, expectedReference) => {
    expect(getChargeReference(chargeId)).toBe(expectedReference);
  });
});

describe("normaliseReference", () => {
  it("reads O as 0, and I and L as 1", () => {
    expect(normaliseReference("oIl23 45678")).toBe("0112345678");
  });

  it("reverses formatReference", () => {
    const property = fc.property(fc.uuid({ version: 4 }), (chargeId) => {
      const reference = getChargeReference(chargeId);
      expect(normaliseReference(formatReference(reference))).toBe(reference);
    });

    fc.assert(property, { seed: 1 });
  });
});
