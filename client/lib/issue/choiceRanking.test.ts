import { buildViolationCode, buildZone } from "@test/factories/entities";

import { listZoneCodes, rankMakes, rankViolationCodes, takeWithSelection } from "./choiceRanking";

const [code2, code10, code30] = ["2", "10", "30"].map((code) => buildViolationCode({ code }));

it("ranks the most used makes before the common ones", () => {
  const charges = [{ make: "Audi" }, { make: "Dacia" }, { make: "Dacia" }];

  expect(rankMakes(charges).slice(0, 3)).toEqual(["Dacia", "Audi", "Ford"]);
});

it("lists only the zone's codes, in numeric order", () => {
  const zone = buildZone({ violationCodeIds: [code10.id, code2.id] });

  expect(listZoneCodes(zone, [code30, code10, code2])).toEqual([code2, code10]);
});

it("lists every code in a zone that allows all codes", () => {
  expect(listZoneCodes(buildZone({ allowsAllCodes: true }), [code10, code2])).toEqual([
    code2,
    code10,
  ]);
});

it("ranks an observed code first, then the most used", () => {
  const charges = [{ violationCodeId: code10.id }];

  expect(rankViolationCodes([code2, code10, code30], charges, [code30.id])).toEqual([
    code30,
    code10,
    code2,
  ]);
});

it("keeps a selection visible when it is beyond the first choices", () => {
  expect(takeWithSelection(["Ford", "Audi", "Kia"], 2, "Kia")).toEqual(["Ford", "Kia"]);
});
