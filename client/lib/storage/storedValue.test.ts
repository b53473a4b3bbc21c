import { z } from "zod";

import { deserializeValue, serializeValue } from "./storedValue";

const migrations = [(text: string) => `${text}, second`, (text: string) => `${text}, third`];

describe("deserializeValue", () => {
  it("applies every migration to version 1, in order", () => {
    expect(deserializeValue(serializeValue("first"), z.string(), migrations)).toBe(
      "first, second, third",
    );
  });

  it("applies only the migrations after the stored version", () => {
    const text = serializeValue("second", migrations.slice(0, 1));

    expect(deserializeValue(text, z.string(), migrations)).toBe("second, third");
  });

  it("returns null for a later version", () => {
    expect(deserializeValue(serializeValue("third", migrations), z.string())).toBeNull();
  });
});
