import { buildVehicleCheck } from "@/lib/checks/vehicleCheck";
import {
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  buildZone,
  TEST_PLATE,
} from "@test/factories/entities";
import { buildZoneContext } from "@test/factories/issuing";
import { buildVehicleRecords } from "@test/factories/vehicles";

import { buildRecordRows } from "./recordRows";
import { formatRegionMismatch, formatVerdictLabel } from "./verdictText";

const NOW = "2027-01-07T11:42:00.000Z";
const zone = buildZone();
const otherZone = buildZone({ name: "Station Road" });
const context = {
  ...buildZoneContext(),
  zones: [zone, otherZone],
  zoneId: zone.id,
  ownCharges: [],
  timeZone: "Europe/London",
  nowMs: Date.parse(NOW),
};
const permit = buildPermit({
  zoneIds: [zone.id],
  validFrom: "2026-04-01T00:00:00Z",
  validTo: "2027-03-31T12:00:00Z",
});

function checkRecords(records) {
  const live = { records: buildVehicleRecords(records), checkedAt: NOW };
  return buildVehicleCheck({ plate: TEST_PLATE, zoneId: zone.id, region: "GB" }, { live }, context);
}

function buildPaymentsUntil(paidUntil: string, zoneId = zone.id) {
  const startedAt = "2027-01-07T09:00:00Z";
  return { paymentSessions: [buildPaymentSession({ zoneId, startedAt, paidUntil })] };
}

describe("formatVerdictLabel", () => {
  it.each([
    ["Not authorised", {}],
    ["Valid permit", { permits: [permit] }],
    ["Whitelisted", { whitelistEntries: [buildWhitelistEntry({ zoneIds: [zone.id] })] }],
    ["Paid until 12:30", buildPaymentsUntil("2027-01-07T12:30:00Z")],
    ["Paid until 8 Jan, 09:00", buildPaymentsUntil("2027-01-08T09:00:00Z")],
  ])("returns %s", (expected, records) => {
    expect(formatVerdictLabel(checkRecords(records), zone.id, context.timeZone)).toBe(expected);
  });
});

describe("formatRegionMismatch", () => {
  it("names both regions when the permit has another one", () => {
    const check = checkRecords({ permits: [{ ...permit, region: "UK" }] });

    expect(formatRegionMismatch(check)).toBe("Registered in UK, not GB");
  });

  it("is null when one valid permit has the vehicle's region", () => {
    const check = checkRecords({ permits: [permit, { ...permit, region: "UK" }] });

    expect(formatRegionMismatch(check)).toBeNull();
  });
});

describe("buildRecordRows", () => {
  it("lists a payment that has not started, after one that has expired", () => {
    const { paymentSessions } = buildPaymentsUntil("2027-01-07T10:00:00Z");
    const times = { startedAt: "2027-01-07T12:02:00Z", paidUntil: "2027-01-07T13:00:00Z" };
    paymentSessions.push(buildPaymentSession({ zoneId: zone.id, ...times }));

    expect(buildRecordRows(checkRecords({ paymentSessions }), context).slice(0, 2)).toMatchObject([
      { title: "Payment expired" },
      { title: "Payment starts at 12:02", subtitle: "Paid until 13:00", tone: "warning" },
    ]);
  });

  it.each([
    ["Valid until 31 March 2027", {}],
    ["Expired on 2 January 2027", { validTo: "2027-01-02T12:00:00Z" }],
    ["Not valid before 1 February 2027", { validFrom: "2027-02-01T00:00:00Z" }],
    ["Not valid here · Covers Station Road", { zoneIds: [otherZone.id] }],
  ])("describes a permit as %s", (subtitle, changes) => {
    const [row] = buildRecordRows(checkRecords({ permits: [{ ...permit, ...changes }] }), context);

    expect(row).toMatchObject({ title: "Resident permit", subtitle });
  });

  it("describes an expired payment", () => {
    const [row] = buildRecordRows(
      checkRecords(buildPaymentsUntil("2027-01-07T10:45:00Z")),
      context,
    );

    expect(row).toMatchObject({ title: "Payment expired", subtitle: "Paid until 10:45" });
  });

  it("describes a current payment in another zone", () => {
    const records = buildPaymentsUntil("2027-01-07T12:30:00Z", otherZone.id);

    expect(buildRecordRows(checkRecords(records), context)[0].title).toBe("Paid in Station Road");
  });

  it("does not claim that a permit is absent from incomplete records", () => {
    const rows = buildRecordRows({ ...checkRecords({}), checkedAt: null }, context);

    expect(rows).toMatchObject([{ title: "Download incomplete" }]);
  });
});
