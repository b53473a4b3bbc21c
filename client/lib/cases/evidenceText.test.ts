import type { EvidenceRecord } from "@shared/schemas/decisions";
import { buildEvidenceRecord } from "@test/factories/decisions";
import { buildChargeNotice } from "@test/factories/entities";

import { formatCoverage, formatRecordPeriod } from "./evidenceText";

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
    ["Until 1 Jul 2026", { kind: "whitelist_entry", startsAt: null }],
    ["No end date", { kind: "whitelist_entry", startsAt: null, endsAt: null }],
  ])("returns %j in the operator's time zone", (expectedText, overrides) => {
    expect(formatRecordPeriod(buildEvidenceRecord(overrides), "Europe/London")).toBe(expectedText);
  });
});
