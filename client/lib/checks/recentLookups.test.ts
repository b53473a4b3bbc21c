import { range } from "es-toolkit";

import { getTimestampFromNow } from "@test/factories/entities";

import { addRecentLookup } from "./recentLookups";

function listRecentPlates(typedPlates: string[]): string[] {
  const lookups = typedPlates.map((plate) => ({ plate, at: getTimestampFromNow(0) }));
  return lookups.reduce(addRecentLookup, []).map(({ plate }) => plate);
}

describe("addRecentLookup", () => {
  it("moves a repeated plate to the top", () => {
    expect(listRecentPlates(["KL68XRT", "AB12CDE", "KL68XRT"])).toEqual(["KL68XRT", "AB12CDE"]);
  });

  it("keeps only the whole plate while it is typed and deleted", () => {
    expect(listRecentPlates(["KL", "KL68", "KL68XRT", "KL6"])).toEqual(["KL68XRT"]);
  });

  it("keeps ten plates", () => {
    expect(listRecentPlates(range(10, 30).map((number) => `AB${number}`))).toHaveLength(10);
  });
});
