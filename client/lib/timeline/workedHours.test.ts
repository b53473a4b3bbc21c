import { formatTime } from "@shared/format/time";
import type { ActivityType } from "@shared/schemas/timeline";
import { buildEvent, buildTestTimeline, getTimestampAt } from "@test/factories/activity";

import { selectWorkedHours } from "./workedHours";

function listWorkedHours(typesByTime: Record<string, ActivityType>): string[] {
  const events = Object.entries(typesByTime).map(([time, type]) =>
    buildEvent(type, getTimestampAt(time)),
  );
  return selectWorkedHours(buildTestTimeline(events)).map(({ start }) => formatTime(start, "UTC"));
}

describe("selectWorkedHours", () => {
  it("omits the hours between two shifts", () => {
    const hours = listWorkedHours({
      "08:30": "shift_start",
      "10:00": "shift_end",
      "14:00": "shift_start",
      "14:30": "shift_end",
    });

    expect(hours).toEqual(["08:00", "09:00", "14:00"]);
  });

  it("keeps an hour with a charge that was issued off duty", () => {
    const hours = listWorkedHours({
      "08:00": "shift_start",
      "08:30": "shift_end",
      "11:15": "charge",
    });

    expect(hours).toEqual(["08:00", "11:00"]);
  });
});
