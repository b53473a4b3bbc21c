import { isCounted, isDisputable, isPayable, isPrintable, isReviewable } from "./chargeState";
import { CHARGE_STATUS_LABELS } from "../format/charge";

const ACTIVE_STATUSES = ["queued_offline", "issued", "disputed", "upheld"];

it.each([
  ["counted", ACTIVE_STATUSES, isCounted],
  ["payable", ACTIVE_STATUSES, isPayable],
  ["printable", ACTIVE_STATUSES, isPrintable],
  ["reviewable", ACTIVE_STATUSES, isReviewable],
  ["disputable", ["issued", "disputed"], isDisputable],
])("a charge is %s only with a status in %j", (_name, expectedStatuses, rule) => {
  expect(
    Object.keys(CHARGE_STATUS_LABELS).filter((status) => rule({ status, kind: "charge" })),
  ).toEqual(expectedStatuses);
});

it.each([
  ["a warning", { kind: "warning" }],
  ["a suspended charge", { kind: "charge", isSuspended: true }],
])("%s is not payable", (_name, state) => {
  expect(isPayable({ status: "issued", ...state })).toBe(false);
});
