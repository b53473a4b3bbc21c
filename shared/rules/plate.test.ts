import { buildPlatePattern, foldPlate, isValidPlate, normalisePlate } from "./plate";

describe("normalisePlate", () => {
  it.each([
    ["lower case and spaces", " kl68 xrt ", "KL68XRT"],
    ["hyphens and dots", "AB-12.CD", "AB12CD"],
    ["an ampersand", "Al & Sue", "ALSUE"],
    ["a combining diaeresis", "go\u0308-ab 12", "GÖAB12"],
    ["full-width characters", "ＡＢ１２", "AB12"],
  ])("normalises %s", (_description, typedPlate, expectedPlate) => {
    expect(normalisePlate(typedPlate)).toBe(expectedPlate);
  });

  it("is idempotent when a space separates characters that compose", () => {
    const plate = normalisePlate("12 ㄱ ㅏ 3456");

    expect(normalisePlate(plate)).toBe(plate);
  });
});

describe("isValidPlate", () => {
  it.each(["A1", "ABCDE12345", "GÖAB12", "А123ВС"])("accepts %s", (plate) => {
    expect(isValidPlate(plate)).toBe(true);
  });

  it.each(["", "A", "ABCDE123456", "AB_12", "AB\u000012"])("rejects %j", (plate) => {
    expect(isValidPlate(plate)).toBe(false);
  });
});

describe("foldPlate", () => {
  it("replaces each confusable letter with its digit", () => {
    expect(foldPlate("OQILBSZX9")).toBe("0011852X9");
  });

  it.each([
    ["Greek letters", "αβεζηικμνορτυχ", "ABEZHIKMNOPTYX"],
    ["Cyrillic letters", "авекмнорстухі", "ABEKMHOPCTYXI"],
    ["accented letters", "äöüåøčšžđñ", "AOUAOCSZDN"],
  ])("gives %s the key of their Latin look-alikes", (_description, letters, latinLetters) => {
    expect(foldPlate(normalisePlate(letters))).toBe(foldPlate(latinLetters));
  });

  it("keeps a letter that resembles no Latin one", () => {
    expect(foldPlate("ΔЖ苏")).toBe("ΔЖ苏");
  });
});

describe("buildPlatePattern", () => {
  it.each([
    ["ö-ab", true],
    ["g0a8", true],
    ["gab", false],
    ["g*", false],
    ["[", false],
  ])("matches GÖAB12 against %s: %s", (searchText, expected) => {
    expect(new RegExp(buildPlatePattern(searchText)).test("GÖAB12")).toBe(expected);
  });
});
