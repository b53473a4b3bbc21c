import { formatStayLength } from "@/lib/observations/observationText";
import { formatInstant } from "@shared/format/time";
import type { FreeParking } from "@shared/rules/advisories";
import { DAY_MS, type Instant, MINUTE_MS, toEpochMs } from "@shared/rules/time";

interface FreeParkingText {
  title: string;
  /** A shorter `title`, for a badge. */
  label: string;
  message: string;
}

/** `08:00` within the next 24 hours, and otherwise `Mon 11 Jan, 08:00` */
export function formatUpcomingTime(instant: Instant, nowMs: number, timeZone: string): string {
  return formatInstant(
    instant,
    timeZone,
    toEpochMs(instant) - nowMs < DAY_MS ? "HH:mm" : "EEE d MMM, HH:mm",
  );
}

export function describeFreeParking(
  freeParking: FreeParking,
  nowMs: number,
  timeZone: string,
): FreeParkingText {
  switch (freeParking.reason) {
    case "outside_hours": {
      const title = `Free until ${formatUpcomingTime(freeParking.endMs, nowMs, timeZone)}`;
      return { title, label: title, message: "This zone is outside its controlled hours." };
    }
    case "suspension": {
      const { reason, endsAt } = freeParking.suspension;
      const message = `This zone is suspended until ${formatUpcomingTime(endsAt, nowMs, timeZone)}.`;
      return { title: `Free: ${reason}`, label: "Suspended", message };
    }
    case "free_stay": {
      const maxStay = formatStayLength(freeParking.maxStayMs);
      const label = `${formatStayLength(Math.ceil(freeParking.remainingMs / MINUTE_MS) * MINUTE_MS)} left`;
      return {
        title: `Free stay, ${label}`,
        label,
        message: `This zone is free for up to ${maxStay}.`,
      };
    }
  }
}
