import { hashPayload } from "./insertOnce";

describe("hashPayload", () => {
  it.each([
    ["a nested object", { a: { x: 1 } }, { a: { x: 2 } }],
    ["an object in an array", { a: [{ x: 1 }] }, { a: [{ x: 2 }] }],
    ["the order of an array", { a: [1, 2] }, { a: [2, 1] }],
  ])("differs for a change in %s", (_description, payload, changedPayload) => {
    expect(hashPayload(changedPayload)).not.toBe(hashPayload(payload));
  });

  it("ignores the order of keys at every depth", () => {
    expect(hashPayload({ b: { y: 1, x: 2 }, a: 3 })).toBe(hashPayload({ a: 3, b: { x: 2, y: 1 } }));
  });

  it("ignores an undefined field", () => {
    expect(hashPayload({ a: 1, b: undefined })).toBe(hashPayload({ a: 1 }));
  });
});
