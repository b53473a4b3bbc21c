import { pick } from "es-toolkit";

import { buildCharge, buildOperator } from "@test/factories/entities";

import { NOTICE_PRESETS } from "./noticePresets";
import { getCurrentTerms } from "./noticeTerms";
import { buildTicket } from "./ticket";

function printNotice(presetName: keyof typeof NOTICE_PRESETS, overrides = {}): string {
  const operator = buildOperator(NOTICE_PRESETS[presetName]);
  const charge = buildCharge({
    ...pick(operator, ["discountPercent", "discountDays"]),
    terms: getCurrentTerms(operator),
    location: "Bay 12",
    officerNumber: "214",
    observedFrom: "2027-01-08T11:31:00.000Z",
    issuedAt: "2027-01-08T11:42:00.000Z",
    ...overrides,
  });
  // Other settings show that the ticket depends on the charge alone.
  return buildTicket(charge, buildOperator({ name: "Renamed", noticeWording: "Changed" }))
    .map((block) => block.text ?? (block.label && `${block.label}: ${block.value}`))
    .join("\n");
}

describe("a private notice", () => {
  it.each([
    ["its title", "PARKING CHARGE NOTICE"],
    ["the creditor", "Creditor: Harbourside Parking, 1 Quay Street"],
    ["how to pay", "pay or dispute this charge, scan the code"],
    ["the vehicle", "KL68XRT"],
    ["the land", "Site: Market Square\nLocation: Bay 12"],
    ["the period of parking", "Observed: 11:31 to 11:42"],
    ["its time and date", "Issued: 8 Jan 2027, 11:42"],
    ["the circumstances", "Violation: 05 · Paid time expired"],
    ["how drivers were told", "Signs at this site set out the terms"],
    ["the total", "Amount due: £70.00"],
    ["when it was unpaid", "unpaid at the time of issue"],
    ["the discount", "£42.00 if paid by 22 January 2027"],
    ["the deadline", "Due by: 5 February 2027"],
    ["how to complain", "To dispute the charge or to complain"],
  ])("states %s", (_name, text) => {
    expect(printNotice("Private land")).toContain(text);
  });
});

describe("a council's notice", () => {
  it.each([
    ["its title", "PENALTY CHARGE NOTICE"],
    ["the authority", "Enforcement authority: Harbourside Parking"],
    ["how to pay", "pay or dispute this charge, scan the code"],
    ["the registration mark", "KL68XRT"],
    ["the location", "Location: Bay 12"],
    ["the time of contravention and service", "Contravention and service: 8 Jan 2027, 11:42"],
    ["the grounds", "Grounds: 05 · Paid time expired"],
    ["the amount", "Penalty charge: £70.00"],
    ["the discount, counting the first day", "£35.00 if paid by 21 January 2027"],
    ["the deadline, counting the first day", "Due by: 4 February 2027"],
    ["that a notice to owner may follow", "we may send a notice to owner"],
    ["that earlier challenges are considered", "any challenge that reaches us before then"],
    ["the owner's rights", "may appeal to an adjudicator"],
  ])("states %s", (_name, text) => {
    expect(printNotice("Council")).toContain(text);
  });
});

describe("a city's notice", () => {
  it.each([
    ["its title", "NOTICE OF PARKING VIOLATION"],
    ["the address for payment", "Send payment to: Harbourside Parking, 1 Quay Street"],
    ["that payment may be mailed", "Payment may be sent by mail."],
    ["the colour and make", "Vehicle: Blue Volkswagen Golf"],
    ["the registration's expiry", "Registration expires: 03/27"],
    ["that the VIN was not visible", "VIN ends: Not visible"],
    ["the location", "Location: Bay 12"],
    ["the date and time", "Issued: 8 Jan 2027, 11:42"],
    ["the violation and its code", "Violation: 05 · Paid time expired"],
    ["the amount", "Penalty: £70.00"],
    ["the deadline", "Due by: 29 January 2027"],
    ["how to contest it", "ask for an initial review"],
  ])("states %s", (_name, text) => {
    expect(printNotice("City or campus", { registrationExpiry: "03/27" })).toContain(text);
  });
});

it.each([
  ["Private land", "2027-01-31T23:59:00Z", "28 February 2027"],
  ["Council", "2027-01-31T23:59:00Z", "27 February 2027"],
  ["City or campus", "2027-01-31T23:59:00Z", "21 February 2027"],
  ["Private land", "2027-03-27T23:30:00Z", "24 April 2027"],
  ["Council", "2027-10-30T23:30:00Z", "27 November 2027"],
  ["City or campus", "2027-03-27T23:30:00Z", "17 April 2027"],
])("a %s notice of %s is due by %s", (presetName, issuedAt, expectedDay) => {
  expect(printNotice(presetName, { issuedAt })).toContain(`Due by: ${expectedDay}`);
});

it("prints the country of a foreign plate", () => {
  expect(printNotice("Council", { region: "DE" })).toContain("Registered in: DE");
});

it("prints no amount or demand on a warning", () => {
  expect(printNotice("Private land", { amountMinor: 0 })).not.toMatch(/£|must pay|Due by/);
});
