import { rankPlateCandidates } from "./plateCandidates";

function buildLine(text: string, { x = 100, y = 500, height = 80 } = {}) {
  return { text, boundingBox: { x, y, height, width: text.length * height * 0.6 } };
}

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
])("reads %s in region %s as %s", (text, region, expectedPlate) => {
  expect(rankPlateCandidates([buildLine(text)], region)[0]).toBe(expectedPlate);
});

it("also offers a first letter that could be a country band as part of the plate", () => {
  expect(rankPlateCandidates([buildLine("D AB 123")], "DE")).toContain("DAB123");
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
