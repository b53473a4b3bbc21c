import { compact } from "es-toolkit";

import {
  CHARGE_STATUS_LABELS,
  formatLocation,
  formatVehicle,
  SERVICE_METHOD_LABELS,
} from "@shared/format/charge";
import { formatMoney, formatPlainAmount } from "@shared/format/money";
import { formatObservationPeriod } from "@shared/format/observationPeriod";
import { formatCount } from "@shared/format/text";
import { formatDate, formatDateTime, formatDay } from "@shared/format/time";
import { getBalance, getDiscountPeriod } from "@shared/rules/balance";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import { formatReference } from "@shared/rules/chargeReference";
import { isActive, isDisputable } from "@shared/rules/chargeState";
import type { Operator } from "@shared/schemas/accounts";
import type { Charge } from "@shared/schemas/charges";

import { type Message, MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { describeDecision } from "../features/cases/disputes/decisionEmail";
import { getChargePath } from "../features/operators/portalPaths";

interface AmountView {
  amountDue: string;
  amountExplanation: string | null;
  isDiscounted?: true;
}

interface Fact {
  label: string;
  value: string;
}

/** All that a template receives of a charge. Any passer-by who scans the ticket can read it. */
interface ChargeView extends AmountView {
  path: string;
  reference: string;
  plate: string;
  violationCode: string;
  violationDescription: string;
  title: string;
  statusLabel: string;
  banner: Message | undefined;
  facts: Fact[];
  photoPaths: string[];
  pendingPhotosLabel: string | null;
  /** The further paragraphs of a decision. */
  decisionParagraphs: string[];
  receipt: Fact[];
  isOwed: boolean;
  paymentUrl: string | null;
  isDisputable: boolean;
  hasOpenDispute: boolean;
}

/** A motorist can read "Upheld" as the success of their dispute. */
const STATUS_LABELS = { ...CHARGE_STATUS_LABELS, upheld: "Charge stands" };

const DISPUTE_BANNER: Message = {
  tone: "warning",
  icon: "clock",
  heading: "We’re looking at your dispute",
  text: "The decision will appear here. Until then, you can tell us more.",
};

const PAID_BANNER: Message = {
  tone: "success",
  icon: "check-circle",
  heading: "Paid in full",
  text: "Thank you. There is nothing more to pay.",
};

function listDecisionParagraphs(charge: Charge, operator: Operator): string[] {
  return charge.status === "upheld" || !isActive(charge) ? describeDecision(charge, operator) : [];
}

/** A correction can be for another vehicle, so neither banner reveals anything of it. */
function getBanner(charge: Charge, text: string | undefined): Message | undefined {
  if (charge.isSuspended) return MESSAGES.chargeSuspended;
  if (charge.kind === "warning" && isActive(charge)) return MESSAGES.warning;
  if (charge.replacedByChargeId && !isActive(charge)) return MESSAGES.chargeReplaced;
  if (text && !isActive(charge)) {
    return { tone: "success", icon: "check-circle", heading: "Charge cancelled", text };
  }
  if (charge.status === "disputed") return DISPUTE_BANNER;
  if (charge.paidAt) return PAID_BANNER;
  return text
    ? { tone: "danger", icon: "alert-circle", heading: "Your dispute was not accepted", text }
    : undefined;
}

/** Describes what the motorist owes at the time `nowMs`. */
export function buildAmountView(charge: Charge, timeZone: string, nowMs: number): AmountView {
  const fullAmount = formatMoney(charge.amountMinor, charge.currency);
  const { balanceMinor, refundDueMinor } = getBalance(charge, timeZone, nowMs);
  const amountDue = formatMoney(balanceMinor, charge.currency);
  if (!isActive(charge)) {
    return { amountDue, amountExplanation: `The charge of ${fullAmount} no longer applies.` };
  }
  if (refundDueMinor > 0) {
    return {
      amountDue,
      amountExplanation: `You overpaid by ${formatMoney(refundDueMinor, charge.currency)}.`,
    };
  }

  const discount = getDiscountPeriod(charge, timeZone);
  if (!discount || balanceMinor === 0) return { amountDue, amountExplanation: null };
  if (discount.lastDay === null) {
    return {
      amountDue,
      amountExplanation: "The discount is on hold until we decide your dispute.",
    };
  }

  const lastDay = formatDay(discount.lastDay, "d MMMM yyyy");
  if (nowMs >= discount.endMs) {
    return { amountDue, amountExplanation: `The discount ended on ${lastDay}.` };
  }
  return {
    amountDue,
    amountExplanation: `Reduced by ${charge.discountPercent}% if you pay by ${lastDay}. After that it is ${fullAmount}.`,
    isDiscounted: true,
  };
}

/** Fills `{reference}`, `{plate}` and `{amount}` in the operator's `paymentUrl`. */
function buildPaymentUrl(
  template: string,
  { reference, plate, balanceMinor, currency }: Charge,
): string {
  return template
    .replaceAll("{reference}", formatReference(reference))
    .replaceAll("{plate}", encodeURIComponent(plate))
    .replaceAll("{amount}", formatPlainAmount(balanceMinor, currency));
}

function getStatusLabel(charge: Charge): string {
  if (charge.isSuspended) return "On hold";
  return charge.paidAt ? "Paid" : STATUS_LABELS[charge.status];
}

function listFacts(charge: Charge, timeZone: string): Fact[] {
  const observationPeriod = formatObservationPeriod(charge, timeZone);
  return compact([
    { label: "Vehicle", value: formatVehicle(charge) },
    { label: "Location", value: formatLocation(charge) },
    observationPeriod ? { label: "Observed", value: observationPeriod } : null,
    { label: "Issued", value: formatDateTime(charge.issuedAt, timeZone) },
    charge.service && { label: "Notice", value: SERVICE_METHOD_LABELS[charge.service.method] },
  ]);
}

export function buildChargeView({ operator, slug }: PageContext, charge: Charge): ChargeView {
  const { timeZone } = operator;
  const path = getChargePath(slug, charge.id);
  const [decisionText, ...decisionParagraphs] = listDecisionParagraphs(charge, operator);
  const pendingPhotoCount = charge.photoIds.length - charge.photos.length;
  return {
    ...buildAmountView(charge, timeZone, Date.now()),
    path,
    reference: formatReference(charge.reference),
    plate: charge.plate,
    violationCode: charge.violationCode,
    violationDescription: charge.violationDescription,
    statusLabel: getStatusLabel(charge),
    title: charge.kind === "warning" ? "Warning notice" : "Parking charge",
    banner: getBanner(charge, decisionText),
    decisionParagraphs,
    receipt: charge.payments.map(({ amountMinor, paidAt }) => ({
      label: `${amountMinor > 0 ? "Paid" : "Refunded"} on ${formatDate(paidAt, timeZone)}`,
      value: formatMoney(Math.abs(amountMinor), charge.currency),
    })),
    facts: listFacts(charge, timeZone),
    photoPaths: listReceivedPhotos(charge).map(({ id }) => `${path}/photos/${id}`),
    pendingPhotosLabel: pendingPhotoCount > 0 ? formatCount(pendingPhotoCount, "photo") : null,
    isOwed: charge.balanceMinor > 0,
    paymentUrl: operator.paymentUrl && buildPaymentUrl(operator.paymentUrl, charge),
    isDisputable: isDisputable(charge),
    hasOpenDispute: charge.status === "disputed",
  };
}
