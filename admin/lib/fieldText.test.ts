import { range } from "es-toolkit";

import { describeValueChanges, describeValues } from "./fieldText";

const zones = range(8).map((index) => ({ id: `zone-${index}`, name: `Zone ${index}` }));
const context = {
  zones,
  violationCodes: [],
  archivedViolationCodes: [{ id: "code-1", code: "01" }],
  operator: { timeZone: "Europe/London" },
};

function describeChange(field: string, oldValue: unknown, newValue: unknown) {
  const [oldValues, newValues] = [{ [field]: oldValue }, { [field]: newValue }];
  return describeValueChanges({ changedFields: [field], oldValues, newValues }, context)[0];
}

describe("describeValueChanges", () => {
  it.each([
    ["validTo", "2027-06-30T22:59:59.999Z", "Valid to", "30 Jun 2027"],
    ["paidUntil", "2027-06-30T13:30:00.000Z", "Paid until", "30 Jun 2027, 14:30"],
    ["zoneIds", ["zone-0", "zone-1"], "Zones", "Zone 0, Zone 1"],
    ["violationCodeIds", ["code-1"], "Violation codes", "01"],
    ["gracePeriodMinutes", 0, "Grace period", "0 min"],
    ["isAdministrator", false, "Administrator", "No"],
  ])("formats the %s %j", (field, value, label, newText) => {
    expect(describeChange(field, null, value)).toEqual({ label, oldText: "None", newText });
  });

  it("keeps the removed item in a shortened list", () => {
    const zoneIds = zones.map(({ id }) => id);

    const { oldText } = describeChange("zoneIds", zoneIds, zoneIds.slice(0, 7));

    expect(oldText).toBe("Zone 7, Zone 0, Zone 1, Zone 2, Zone 3 and 3 more");
  });

  it("returns only the label for an entry of version 1.0", () => {
    const entry = { changedFields: ["paymentUrl"], oldValues: null, newValues: null };

    expect(describeValueChanges(entry, context)).toEqual([{ label: "Payment page" }]);
  });
});

describe("describeValues", () => {
  it("omits blank fields", () => {
    const values = { type: "Resident", number: null, coversAllZones: false, zoneIds: ["zone-1"] };

    expect(describeValues(values, context)).toBe("Type: Resident · Zones: Zone 1");
  });
});
