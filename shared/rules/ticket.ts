import { formatReference, getChargeReference } from "./chargeReference";
import { getDiscount } from "./discount";
import { formatVehicle, formatViolation } from "../format/charge";
import { formatMoney } from "../format/money";
import { formatObservationPeriod } from "../format/observationPeriod";
import { formatDateTime, formatDay, formatTime } from "../format/time";
import type { Operator } from "../schemas/accounts";
import type { Charge } from "../schemas/charges";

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
  | "plate"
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

function buildFields(valuesByLabel: Record<string, string>): TicketBlock[] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ type: "field", label, value }));
}

function formatDiscountOffer(charge: TicketCharge, timeZone: string): string {
  const discount = getDiscount(charge, timeZone);
  if (!discount) return "";
  const amount = formatMoney(discount.amountMinor, charge.currency);
  return `${amount} if paid by ${formatDay(discount.lastDay, "d MMMM yyyy")}`;
}

/** Builds the next ticket of `charge`, which is a copy if one has been printed before. */
export function buildTicket(charge: TicketCharge, operator: TicketOperator): Ticket {
  const { timeZone } = operator;
  const portalUrl = operator.portalUrl.replace(/\/$/, "");
  const creditor = [operator.name, operator.postalAddress].filter(Boolean).join(", ");

  return [
    ...buildTexts("title", "PARKING CHARGE NOTICE", charge.printCount > 0 ? "COPY" : ""),
    ...buildTexts("body", operator.name),
    DIVIDER,
    ...buildTexts("plate", charge.plate),
    DIVIDER,
    ...buildFields({
      Reference: formatReference(getChargeReference(charge.id)),
      Vehicle: formatVehicle(charge),
      Zone: charge.zoneName,
      Observed: formatObservationPeriod(charge, timeZone) ?? formatTime(charge.issuedAt, timeZone),
      Issued: formatDateTime(charge.issuedAt, timeZone),
      Violation: formatViolation(charge),
    }),
    DIVIDER,
    { type: "total", label: "Amount due", value: formatMoney(charge.amountMinor, charge.currency) },
    ...buildTexts("emphasis", formatDiscountOffer(charge, timeZone)),
    DIVIDER,
    { type: "qrCode", url: `${portalUrl}/charges/${charge.id}` },
    ...buildTexts(
      "body",
      "To view, pay or dispute this charge, scan the code, or enter the reference and plate at",
      portalUrl,
    ),
    DIVIDER,
    ...buildTexts(
      "smallPrint",
      operator.noticeWording,
      `Creditor: ${creditor}`,
      `Charge ID: ${charge.id}`,
    ),
  ];
}

export function buildTestTicket(operator: TicketOperator, printedAt: string): Ticket {
  return [
    ...buildTexts("title", "TEST PRINT"),
    ...buildTexts("body", operator.name),
    DIVIDER,
    ...buildFields({ Printed: formatDateTime(printedAt, operator.timeZone) }),
    DIVIDER,
    { type: "qrCode", url: operator.portalUrl },
    ...buildTexts("emphasis", "This is not a parking charge notice."),
  ];
}
