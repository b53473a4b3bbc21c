import { range } from "es-toolkit";

import { buildRecognisedLine as buildLine } from "@test/factories/vehicles";

import { findNearestPlates, rankPlateCandidates } from "./plateCandidates";

it.each([
  ["a dealer's name", "HARTWELL"],
  ["a slogan", "Driven by quality since 1919"],
  ["a model badge", "GOLF"],
  ["a phone number", "01202 555 01"],
  ["a labelled phone number", "Tel 555014"],
  ["a web address", "cars4u.com"],
  ["a country band", "GB"],
])("offers only the plate beside %s in larger text", (_description, text) => {
  const lines = [buildLine(text, { y: 0, height: 120 }), buildLine("KL68 XRT")];

  expect(rankPlateCandidates(lines, "GB")).toEqual(["KL68XRT"]);
});

it.each([
  ["GB KL68 XRT", "GB", "KL68XRT"],
  ["D GÖ-AB 12", "DE", "GÖAB12"],
  ["F AB-123-CD", "GB", "AB123CD"],
  ["|KL68•XRT|", "GB", "KL68XRT"],
  ["NO WAY", "US-NY", "NOWAY"],
  ["48213", "GG", "48213"],
  ["B MW 307", "DE", "BMW307"],
  ["B MW 307", "GB", "BMW307"],
  ["D B MW 307", "DE", "BMW307"],
  ["B 307 TRX", "RO", "B307TRX"],
  ["B 1-TRX-307", "NL", "1TRX307"],
  ["HJD 851S", "GB", "HJD851S"],
  ["RIB 5018", "GB", "RIB5018"],
  ["RIB 5O18", "GB-NIR", "RIB5018"],
  ["815 TRX", "GB", "815TRX"],
  ["A012 XYZ", "GB", "AO12XYZ"],
  ["MT7Q WFA", "GB", "MT70WFA"],
])("reads %s in region %s as %s", (text, region, expectedPlate) => {
  expect(rankPlateCandidates([buildLine(text)], region)[0]).toBe(expectedPlate);
});

it("also offers a plate without a first letter that could be a country band", () => {
  expect(rankPlateCandidates([buildLine("D AB 123")], "DE")).toEqual(["DAB123", "AB123"]);
});

it("reads every number of the British prefix format as it stands", () => {
  const plates = range(1, 1000).map((number) => `P${number}HJD`);

  expect(plates.map((plate) => rankPlateCandidates([buildLine(plate)], "GB")[0])).toEqual(plates);
});

it("joins three parts in a row", () => {
  const lines = [buildLine("307", { x: 340 }), buildLine("HH"), buildLine("MW", { x: 220 })];

  expect(rankPlateCandidates(lines, "DE")[0]).toBe("HHMW307");
});

it("joins two stacked parts and a tall one beside them", () => {
  const lines = [
    buildLine("MH12", { height: 40 }),
    buildLine("DE", { x: 120, y: 544, height: 40 }),
    buildLine("3071", { x: 205 }),
  ];

  expect(rankPlateCandidates(lines, "IN")[0]).toBe("MH12DE3071");
});

it("joins tilted rows, whose boxes overlap, from the top", () => {
  const lines = [buildLine("3071", { x: 60, y: 535 }), buildLine("AS", { x: 130, height: 90 })];

  expect(rankPlateCandidates(lines, "GH")[0]).toBe("AS3071");
});

it("joins a two-line plate from the top, whatever the order of the lines", () => {
  const lines = [buildLine("XRT", { y: 595 }), buildLine("KL68")];

  expect(rankPlateCandidates(lines, "GB")).toEqual(["KL68XRT"]);
});

it("joins the two halves of a plate that were recognised separately", () => {
  const lines = [buildLine("XRT", { x: 330 }), buildLine("KL68")];

  expect(rankPlateCandidates(lines, "GB")).toEqual(["KL68XRT"]);
});

it("does not join the small print under a plate", () => {
  const lines = [buildLine("7ABC123"), buildLine("MAY", { y: 590, height: 16 })];

  expect(rankPlateCandidates(lines, "US-CA")).toEqual(["7ABC123"]);
});

it("ranks the nearer of two vehicles first", () => {
  const lines = [buildLine("MT70 WFA", { y: 100, height: 30 }), buildLine("KL68 XRT")];

  expect(rankPlateCandidates(lines, "GB")).toEqual(["KL68XRT", "MT70WFA"]);
});

it("ranks the correction of a misread British plate above the literal reading", () => {
  expect(rankPlateCandidates([buildLine("KL6B XRT")], "GB")).toEqual(["KL68XRT", "KL6BXRT"]);
});

it("does not apply the British format in another region", () => {
  expect(rankPlateCandidates([buildLine("KL6B XRT")], "US-NY")).toEqual(["KL6BXRT"]);
});

it("returns no candidate for a picture without text", () => {
  expect(rankPlateCandidates([], "GB")).toEqual([]);
});

describe("findNearestPlates", () => {
  it("returns both of two plates at a similar distance", () => {
    const lines = [buildLine("MT70 WFA", { x: 900, height: 70 }), buildLine("KL68 XRT")];

    expect(findNearestPlates(lines, "GB")).toEqual(["KL68XRT", "MT70WFA"]);
  });

  it("omits a plate in the background, also behind a foreign one", () => {
    const lines = [buildLine("MT70 WFA", { y: 100, height: 45 }), buildLine("AB-123-CD")];

    expect(findNearestPlates(lines, "GB")).toEqual(["AB123CD"]);
  });

  it("returns one reading of a plate that has several", () => {
    expect(findNearestPlates([buildLine("GB KL6B XRT")], "GB")).toEqual(["KL68XRT"]);
  });

  it.each(["Golf TDI", "2.0 TDI", "1.5 TSI", "LEVEL 2", "BAY 12", "8 am - 8 pm", "08:00-18:00"])(
    "finds no plate in the lettering %s",
    (text) => {
      expect(findNearestPlates([buildLine(text)], "GB")).toEqual([]);
    },
  );
});
