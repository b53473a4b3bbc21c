import { uniq } from "es-toolkit";

import { formatInstant } from "./time";
import { getLocalDay } from "../rules/time";
import type { ChargeNotice } from "../schemas/charges";
import type { ValvePositions } from "../schemas/observations";

/** `11:31 to 11:42`, with dates if it spans midnight, or null without an observation. */
export function formatObservationPeriod(
  { observedFrom, issuedAt }: Pick<ChargeNotice, "observedFrom" | "issuedAt">,
  timeZone: string,
): string | null {
  if (observedFrom === null) return null;
  const isSameDay = getLocalDay(observedFrom, timeZone) === getLocalDay(issuedAt, timeZone);
  const pattern = isSameDay ? "HH:mm" : "d MMM HH:mm";
  return uniq(
    [observedFrom, issuedAt].map((instant) => formatInstant(instant, timeZone, pattern)),
  ).join(" to ");
}

/** `Front 3 o'clock, rear 10 o'clock` */
export function formatValves({ front, rear }: ValvePositions): string {
  return `Front ${front} o'clock, rear ${rear} o'clock`;
}
