import { buildCharge } from "@test/factories/entities";

import {
  buildHistoryEntries,
  type ChargeFilter,
  EMPTY_CHARGE_FILTER,
  filterCharges,
} from "./chargeHistory";

const TIME_ZONE = "Europe/Berlin";

// Both are on 15 February in UTC. In Berlin, the later one is on 16 February.
const earlierCharge = buildCharge({
  issuedAt: "2027-02-15T00:43:00.000Z",
  reference: "2222233333",
});
const laterCharge = buildCharge({
  issuedAt: "2027-02-15T23:32:00.000Z",
  plate: "GÖAB12",
  reference: "7QK401XD9B",
  status: "disputed",
});

describe("filterCharges", () => {
  it.each<[string, Partial<ChargeFilter>]>([
    ["part of a plate as typed", { searchText: "ö-ab 1" }],
    ["part of a plate with confusable characters", { searchText: "0a8" }],
    ["part of a reference with confusable letters", { searchText: "k4o-lx" }],
    ["status", { status: "disputed" }],
    ["day in the operator's time zone", { dayRange: { from: "2027-02-16", to: "2027-02-16" } }],
  ])("filters by %s", (_description, filter) => {
    const charges = filterCharges(
      [laterCharge, earlierCharge],
      { ...EMPTY_CHARGE_FILTER, ...filter },
      TIME_ZONE,
    );

    expect(charges).toEqual([laterCharge]);
  });
});

describe("buildHistoryEntries", () => {
  it("starts each day of the operator's time zone with a heading", () => {
    expect(buildHistoryEntries([laterCharge, earlierCharge], TIME_ZONE)).toEqual([
      { type: "day", day: "2027-02-16" },
      { type: "charge", charge: laterCharge },
      { type: "day", day: "2027-02-15" },
      { type: "charge", charge: earlierCharge },
    ]);
  });
});
