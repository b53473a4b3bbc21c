import type { EvidenceRecord } from "@shared/schemas/decisions";
import { buildEvidenceRecord } from "@test/factories/decisions";
import { buildChargeNotice } from "@test/factories/entities";

import { formatCoverage, formatRecordPeriod, listLaterChanges } from "./evidence";

type TextCase = [expectedText: string, overrides: Partial<EvidenceRecord>];

describe("formatCoverage", () => {
  const charge = buildChargeNotice({ issuedAt: "2026-07-01T10:00:00.000Z" });

  it.each<TextCase>([
    ["Covered the time of issue", {}],
    ["Similar plate: covered the time of issue", { plate: "K168XRT" }],
    ["Not covered: not valid in Market Square", { coverage: "other_zone" }],
    ["Not covered: ended 8 min earlier", { coverage: "expired", endsAt: "2026-07-01T09:52:00Z" }],
    ["Not covered: ended 3 days earlier", { coverage: "expired", endsAt: "2026-06-28T09:00:00Z" }],
    [
      "Not covered: started under a minute later",
      { coverage: "not_started", startsAt: "2026-07-01T10:00:30Z" },
    ],
  ])("returns %j", (expectedText, overrides) => {
    expect(formatCoverage(buildEvidenceRecord(overrides), charge)).toBe(expectedText);
  });
});

describe("formatRecordPeriod", () => {
  it.each<TextCase>([
    ["1 Jul, 10:00 – 12:00", {}],
    ["1 Jul, 10:00 – 2 Jul, 00:30", { endsAt: "2026-07-01T23:30:00Z" }],
    ["1 Jul 2026 – 30 Sep 2026", { kind: "permit", endsAt: "2026-09-30T12:00:00Z" }],
    ["From 1 Jul, 10:00, no end", { endsAt: null }],
    ["From 1 Jul 2026, no end", { kind: "whitelist_entry", endsAt: null }],
  ])("returns %j in the operator's time zone", (expectedText, overrides) => {
    expect(formatRecordPeriod(buildEvidenceRecord(overrides), "Europe/London")).toBe(expectedText);
  });
});

describe("listLaterChanges", () => {
  const charge = buildChargeNotice({ issuedAt: "2026-07-01T10:00:00.000Z" });
  const laterTime = "2026-07-01T10:20:00.000Z";

  function listChanges(overrides: Partial<EvidenceRecord>) {
    return listLaterChanges(buildEvidenceRecord(overrides), charge, "Europe/London");
  }

  it("is empty for an unchanged record", () => {
    expect(listChanges({})).toEqual([]);
  });

  it("gives the new period of an extended payment", () => {
    const laterVersion = { ...buildEvidenceRecord({ zoneIds: [] }), recordedAt: laterTime };

    const changes = listChanges({ zoneIds: [], endsAt: "2026-07-01T09:30:00.000Z", laterVersion });

    expect(changes).toEqual([
      {
        title: "Changed 20 min after the charge",
        details: ["New period: 1 Jul, 10:00 – 12:00", "As changed, it covers this charge"],
      },
    ]);
  });

  it.each<TextCase>([
    ["Recorded 20 min after the charge", { createdAt: laterTime }],
    ["Removed 20 min after the charge", { archivedAt: laterTime }],
  ])("returns %j", (title, overrides) => {
    expect(listChanges(overrides)).toEqual([{ title, details: [] }]);
  });
});
