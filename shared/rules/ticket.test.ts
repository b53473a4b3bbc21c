import { buildCharge, buildOperator } from "@test/factories/entities";

import { buildTicket, type Ticket } from "./ticket";

const operator = buildOperator();
const charge = buildCharge({
  id: "3d2b3eb4-e553-42a4-8377-33ac03f26226",
  observedFrom: "2027-07-07T10:31:00.000Z",
  issuedAt: "2027-07-07T10:42:00.000Z",
});

function getLines(ticket: Ticket): string[] {
  return ticket.flatMap((block) => {
    if (block.type === "text") return block.text;
    return "label" in block ? `${block.label}: ${block.value}` : [];
  });
}

describe("buildTicket", () => {
  it.each([
    ["charge id", `Charge ID: ${charge.id}`],
    ["short reference", "Reference: SKNG1-Z4RH6"],
    ["plate", "KL68XRT"],
    ["vehicle", "Vehicle: Blue Volkswagen Golf"],
    ["zone", "Zone: Market Square"],
    ["period of parking", "Observed: 11:31 to 11:42"],
    ["time of issue in the operator's time zone", "Issued: 7 Jul 2027, 11:42"],
    ["violation", "Violation: 05 · Paid time expired"],
    ["amount", "Amount due: £70.00"],
    ["discount", "£42.00 if paid by 21 July 2027"],
    ["portal address", operator.portalUrl],
    ["operator's wording", operator.noticeWording],
    ["creditor", "Creditor: Harbourside Parking, 1 Quay Street, Westhaven WH1 2AB"],
  ])("states the %s", (_content, expectedLine) => {
    expect(getLines(buildTicket(charge, operator))).toContain(expectedLine);
  });

  it.each(["https://parking.example/portal", "https://parking.example/portal/"])(
    "links the QR code to the charge's page under %s",
    (portalUrl) => {
      expect(buildTicket(charge, { ...operator, portalUrl })).toContainEqual({
        type: "qrCode",
        url: `https://parking.example/portal/charges/${charge.id}`,
      });
    },
  );

  it("does not mark the first print as a copy", () => {
    expect(getLines(buildTicket(charge, operator))).not.toContain("COPY");
  });

  it("marks a later print as a copy", () => {
    expect(getLines(buildTicket({ ...charge, printCount: 1 }, operator))).toContain("COPY");
  });

  it("omits the discount of a charge that has none", () => {
    const ticket = buildTicket({ ...charge, discountPercent: null, discountDays: null }, operator);

    expect(getLines(ticket).join()).not.toContain("if paid by");
  });

  it("dates a period of parking that spans midnight", () => {
    const ticket = buildTicket({ ...charge, observedFrom: "2027-07-06T22:50:00.000Z" }, operator);

    expect(getLines(ticket)).toContain("Observed: 6 Jul 23:50 to 7 Jul 11:42");
  });
});
