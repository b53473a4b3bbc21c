import { RANGE_PRESETS } from "./rangePresets";

describe("RANGE_PRESETS", () => {
  it.each([
    ["7 days", "2027-01-03", "2026-12-28", "2027-01-03"],
    ["This month", "2027-01-03", "2027-01-01", "2027-01-03"],
    ["Last month", "2027-01-03", "2026-12-01", "2026-12-31"],
    ["Last month", "2028-03-31", "2028-02-01", "2028-02-29"],
  ])("gives %j on %s the days from %s to %s", (label, today, from, to) => {
    const preset = RANGE_PRESETS.find((candidate) => candidate.label === label);

    expect(preset?.getRange(today)).toEqual({ from, to });
  });
});
