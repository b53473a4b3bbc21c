import {
  buildEvent,
  buildFix,
  buildTestTimeline,
  getTimestampAt,
  TEST_DAY_RANGE,
} from "@test/factories/activity";

import { buildEntries } from "./buildEntries";
import { filterEntries } from "./timelineEntry";

const AT = getTimestampAt("09:12");

function buildEventEntries(...events) {
  return buildEntries(buildTestTimeline(events), "UTC", Date.now());
}

describe("buildEntries", () => {
  it("numbers each type of event separately", () => {
    const entries = buildEventEntries(
      ...["charge", "pin", "print", "charge"].map((type) => buildEvent(type, AT)),
    );

    expect(entries.map((entry) => entry.sequenceNumber)).toEqual([1, 1, undefined, 2]);
  });

  it("marks a charge's override and review", () => {
    const charge = buildEvent("charge", AT, {
      overrideReason: "Wrong bay for the permit",
      isUnderReview: true,
    });

    expect(buildEventEntries(charge)[0].badges).toMatchObject([
      { label: "Override" },
      { label: "Under review" },
    ]);
  });

  it("folds a first print into its charge, except under the Prints filter", () => {
    const charge = buildEvent("charge", AT);
    const entries = buildEventEntries(
      charge,
      buildEvent("print", AT, { chargeId: charge.chargeId, printNumber: 1 }),
    );

    expect(filterEntries(entries, "all")).toMatchObject([
      { subtitle: expect.stringContaining("Printed") },
    ]);
    expect(filterEntries(entries, "print")).toHaveLength(1);
  });

  it("distinguishes a reprint", () => {
    expect(buildEventEntries(buildEvent("print", AT, { printNumber: 2 }))[0].title).toBe(
      "Ticket reprinted",
    );
  });

  it.each([
    [getTimestampAt("09:13"), "Quay"],
    [getTimestampAt("09:20"), "Quay · Synced at 09:20"],
    [getTimestampAt("07:00", "2026-01-16"), "Quay · Synced at 07:00 on 16 January"],
  ])('describes an event of 09:12 received at %s as "%s"', (receivedAt, expectedSubtitle) => {
    const [entry] = buildEventEntries(buildEvent("pin", AT, { receivedAt, zoneName: "Quay" }));

    expect(entry.subtitle).toBe(expectedSubtitle);
  });

  it.each([
    ["Outside zones", { lat: 51, lng: -2 }],
    ["No location", { lat: null, lng: null }],
  ])('describes an event without a zone as "%s"', (expectedSubtitle, position) => {
    const [entry] = buildEventEntries(buildEvent("shift_start", AT, position));

    expect(entry.subtitle).toBe(expectedSubtitle);
  });

  it("inserts a gap between the events around it", () => {
    const events = [
      buildEvent("shift_start", getTimestampAt("08:49")),
      buildEvent("shift_end", AT),
    ];
    const timeline = buildTestTimeline(events, [buildFix(getTimestampAt("08:50"))]);

    expect(buildEntries(timeline, "UTC", Date.now())[1]).toMatchObject({
      title: "No location for 22 min",
      subtitle: "Last seen in Market Square",
    });
  });

  it.each([
    ["the server's timeout", []],
    ["an idle phone", [buildEvent("shift_end", AT, { isAutomatic: true })]],
  ])("labels an end by %s as automatic", (_case, endEvents) => {
    const entries = buildEventEntries(buildEvent("shift_start", AT), ...endEvents);

    expect(entries.map(({ title }) => title)).toEqual([
      "Shift started",
      "Shift ended automatically",
    ]);
  });

  it("lists a break as one entry with its duration", () => {
    const entries = buildEventEntries(
      buildEvent("shift_start", getTimestampAt("11:35")),
      buildEvent("break_start", getTimestampAt("11:40")),
      buildEvent("break_end", getTimestampAt("12:11")),
      buildEvent("shift_end", getTimestampAt("12:15")),
    );

    expect(entries.map(({ title }) => title)).toEqual([
      "Shift started",
      "Break · 31 min",
      "Shift ended",
    ]);
  });

  it("explains both ends of a period that midnight bounds", () => {
    const timeline = {
      ...buildTestTimeline([]),
      dutyPeriods: [{ ...TEST_DAY_RANGE, status: "overnight" }],
    };

    const entries = buildEntries(timeline, "UTC", Date.now());

    expect(entries.map((entry) => entry.title)).toEqual(["Already on duty", "Shift continues"]);
  });

  it("ends a running shift with the age of its last fix", () => {
    const dutyPeriods = [{ start: getTimestampAt("09:10"), end: AT, status: "ongoing" }];
    const timeline = { ...buildTestTimeline([]), dutyPeriods, route: [buildFix(AT)] };

    const entries = buildEntries(timeline, "UTC", Date.parse(getTimestampAt("09:37")));

    expect(entries.at(-1)).toMatchObject({
      subtitle: "Last seen 25 min ago",
      tone: "foregroundMuted",
    });
  });
});
