import { formatMoney } from "./money";
import { formatDistance, getInitials } from "./text";
import { formatAge, formatDuration, formatRelativeDay } from "./time";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../rules/time";

it.each([
  [7000, "GBP", "£70.00"],
  [7000, "JPY", "¥7,000"],
])("formatMoney formats %i %s as %s", (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

it.each([
  [78, "80 m"],
  [996, "1.0 km"],
])("formatDistance formats %i metres as %s", (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

it.each([
  ["Anna de la Cruz", "AC"],
  ["Ólafur", "Ó"],
])("getInitials abbreviates %s as %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [22 * MINUTE_MS, "22 min"],
  [224 * MINUTE_MS, "3h 44m"],
])("formatDuration formats %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [-MINUTE_MS, "just now"],
  [4 * MINUTE_MS, "4 min ago"],
  [HOUR_MS, "1 hour ago"],
  [3 * DAY_MS, "3 days ago"],
])("formatAge formats an age of %i ms as %s", (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

it.each([
  ["2027-01-07", "Today, 7 January"],
  ["2027-01-06", "Yesterday, 6 January"],
  ["2027-01-05", "Tue, 5 January"],
  ["2026-12-19", "19 December 2026"],
])("formatRelativeDay formats %s as %s", (day, expected) => {
  expect(formatRelativeDay(day, "2027-01-07")).toBe(expected);
});
