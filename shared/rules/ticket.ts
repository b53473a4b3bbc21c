import { compact } from "es-toolkit";

import { formatReference, getChargeReference } from "./chargeReference";
import { getDiscount, getDueDay } from "./discount";
import { getDefaultTerms } from "./noticeTerms";
import { formatVehicle, formatViolation } from "../format/charge";
import { formatMoney } from "../format/money";
import { formatObservationPeriod } from "../format/observationPeriod";
import { formatDateTime, formatDay, formatTime } from "../format/time";
import type { Operator } from "../schemas/accounts";
import type { Charge } from "../schemas/charges";
import type { NoticeTerms } from "../schemas/noticeFormat";

export type TicketTextStyle = "title" | "plate" | "emphasis" | "body" | "smallPrint";

export type TicketBlock =
  /** Centred, except `smallPrint`. `text` can contain line breaks. */
  | { type: "text"; style: TicketTextStyle; text: string }
  /** A label on the left and its value on the right. `total` has a larger value. */
  | { type: "field" | "total"; label: string; value: string }
  | { type: "qrCode"; url: string }
  | { type: "divider" };

/** The content of a ticket from top to bottom. The printer and every preview render this. */
export type Ticket = TicketBlock[];

export type TicketCharge = Pick<
  Charge,
  | "id"
  | "kind"
  | "terms"
  | "plate"
  | "region"
  | "registrationExpiry"
  | "vinSuffix"
  | "location"
  | "officerNumber"
  | "make"
  | "model"
  | "colour"
  | "zoneName"
  | "violationCode"
  | "violationDescription"
  | "amountMinor"
  | "currency"
  | "discountPercent"
  | "discountDays"
  | "observedFrom"
  | "issuedAt"
  | "printCount"
>;

type TicketOperator = Pick<
  Operator,
  "name" | "postalAddress" | "timeZone" | "portalUrl" | "noticeWording"
>;

const DIVIDER: TicketBlock = { type: "divider" };

/** Returns one block for each of `texts` that is not empty. */
function buildTexts(style: TicketTextStyle, ...texts: string[]): TicketBlock[] {
  return texts.filter((text) => text.trim() !== "").map((text) => ({ type: "text", style, text }));
}

/** Returns one block for each of `fields` that has a value. */
function buildFields(
  ...fields: [label: string, value: string | null | undefined | false][]
): TicketBlock[] {
  return fields.flatMap(([label, value]) => (value ? { type: "field", label, value } : []));
}

function formatDiscountOffer(charge: TicketCharge, timeZone: string): string {
  const discount = getDiscount(charge, timeZone);
  if (!discount) return "";
  const amount = formatMoney(discount.amountMinor, charge.currency);
  return `${amount} if paid by ${formatDay(discount.lastDay, "d MMMM yyyy")}`;
}

function buildFacts(charge: TicketCharge, terms: NoticeTerms, timeZone: string): TicketBlock[] {
  const { hasRegistrationFields, homeRegion } = terms;
  return buildFields(
    ["Reference", formatReference(getChargeReference(charge.id))],
    ["Vehicle", formatVehicle(charge)],
    ["Registered in", homeRegion !== null && charge.region !== homeRegion && charge.region],
    ["Registration expires", hasRegistrationFields && (charge.registrationExpiry ?? "Not visible")],
    ["VIN ends", hasRegistrationFields && (charge.vinSuffix ?? "Not visible")],
    [terms.zoneLabel, charge.zoneName],
    ["Location", charge.location],
    [
      "Observed",
      formatObservationPeriod(charge, timeZone) ?? formatTime(charge.issuedAt, timeZone),
    ],
    [terms.issueTimeLabel, formatDateTime(charge.issuedAt, timeZone)],
    [terms.violationLabel, formatViolation(charge)],
    ["Officer", charge.officerNumber],
  );
}

function buildDemand(
  charge: TicketCharge,
  terms: NoticeTerms,
  operator: TicketOperator,
): TicketBlock[] {
  const portalUrl = (terms.portalUrl ?? operator.portalUrl).replace(/\/$/, "");
  const dueDay = getDueDay(charge, operator.timeZone);
  return [
    {
      type: "total",
      label: terms.amountLabel,
      value: formatMoney(charge.amountMinor, charge.currency),
    },
    ...buildFields(["Due by", dueDay && formatDay(dueDay, "d MMMM yyyy")]),
    ...buildTexts(
      "emphasis",
      formatDiscountOffer(charge, operator.timeZone),
      terms.paymentInstructions,
    ),
    DIVIDER,
    { type: "qrCode", url: `${portalUrl}/charges/${charge.id}` },
    ...buildTexts(
      "body",
      "To view, pay or dispute this charge, scan the code, or enter the reference and plate at",
      portalUrl,
    ),
    DIVIDER,
    ...buildTexts("smallPrint", terms.wording, `${terms.issuerLabel}: ${formatIssuer(terms)}`),
  ];
}

function buildWarning(terms: NoticeTerms): TicketBlock[] {
  return [
    ...buildTexts("emphasis", "There is nothing to pay."),
    ...buildTexts("body", "Parking like this again may lead to a charge."),
    DIVIDER,
    ...buildTexts("smallPrint", `Issued by ${formatIssuer(terms)}`),
  ];
}

function formatIssuer({ operatorName, postalAddress }: NoticeTerms): string {
  return compact([operatorName, postalAddress]).join(", ");
}

/** Builds the next ticket of `charge`, which is a copy if one has been printed before. */
export function buildTicket(charge: TicketCharge, operator: TicketOperator): Ticket {
  const terms = charge.terms ?? getDefaultTerms(operator);
  const isWarning = charge.kind === "warning";

  return [
    ...buildTexts(
      "title",
      isWarning ? "WARNING NOTICE" : terms.title,
      charge.printCount > 0 ? "COPY" : "",
    ),
    ...buildTexts("body", terms.operatorName),
    DIVIDER,
    ...buildTexts("plate", charge.plate),
    DIVIDER,
    ...buildFacts(charge, terms, operator.timeZone),
    DIVIDER,
    ...(isWarning ? buildWarning(terms) : buildDemand(charge, terms, operator)),
    ...buildTexts("smallPrint", `${isWarning ? "Notice" : "Charge"} ID: ${charge.id}`),
  ];
}

export function buildTestTicket(operator: TicketOperator, printedAt: string): Ticket {
  return [
    ...buildTexts("title", "TEST PRINT"),
    ...buildTexts("body", operator.name),
    DIVIDER,
    ...buildFields(["Printed", formatDateTime(printedAt, operator.timeZone)]),
    DIVIDER,
    { type: "qrCode", url: operator.portalUrl },
    ...buildTexts("emphasis", "This is not a parking charge notice."),
  ];
}
