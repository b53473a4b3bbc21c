import { compact } from "es-toolkit";

import {
  CHARGE_STATUS_LABELS,
  formatLocation,
  formatVehicle,
  SERVICE_METHOD_LABELS,
} from "@shared/format/charge";
import { formatMoney } from "@shared/format/money";
import { formatObservationPeriod } from "@shared/format/observationPeriod";
import { formatCount } from "@shared/format/text";
import { formatDateTime, formatDay } from "@shared/format/time";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import { formatReference } from "@shared/rules/chargeReference";
import { isActive, isDisputable, isPayable } from "@shared/rules/chargeState";
import { getDiscount } from "@shared/rules/discount";
import { getLocalDay } from "@shared/rules/time";
import type { Charge, ChargeStatus } from "@shared/schemas/charges";

import { type Message, MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { DECISION_MESSAGES } from "../features/cases/disputes/decisionEmail";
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
  isPayable: boolean;
  isDisputable: boolean;
  hasOpenDispute: boolean;
}

/** A motorist can read "Upheld" as the success of their dispute. */
const STATUS_LABELS = { ...CHARGE_STATUS_LABELS, upheld: "Charge stands" };

const STATUS_BANNERS: Partial<Record<ChargeStatus, Message>> = {
  disputed: {
    tone: "warning",
    icon: "clock",
    heading: "We’re looking at your dispute",
    text: "The decision will appear here. Until then, you can tell us more.",
  },
  upheld: {
    tone: "danger",
    icon: "alert-circle",
    heading: "Your dispute was not accepted",
    text: DECISION_MESSAGES.upheld,
  },
  cancelled: {
    tone: "success",
    icon: "check-circle",
    heading: "Charge cancelled",
    text: DECISION_MESSAGES.cancelled,
  },
};

/** A correction can be for another vehicle, so neither banner reveals anything of it. */
function getBanner(charge: Charge): Message | undefined {
  if (charge.isSuspended) return MESSAGES.chargeSuspended;
  if (charge.kind === "warning" && isActive(charge)) return MESSAGES.warning;
  if (charge.replacedByChargeId && !isActive(charge)) return MESSAGES.chargeReplaced;
  return STATUS_BANNERS[charge.status];
}

/** Describes what the motorist owes at the time `nowMs`. */
export function buildAmountView(charge: Charge, timeZone: string, nowMs: number): AmountView {
  const fullAmount = formatMoney(charge.amountMinor, charge.currency);
  if (!isPayable(charge)) {
    return {
      amountDue: formatMoney(0, charge.currency),
      amountExplanation: isActive(charge) ? null : `The charge of ${fullAmount} no longer applies.`,
    };
  }

  const discount = getDiscount(charge, timeZone);
  if (!discount) return { amountDue: fullAmount, amountExplanation: null };

  const lastDay = formatDay(discount.lastDay, "d MMMM yyyy");
  if (getLocalDay(nowMs, timeZone) > discount.lastDay) {
    return {
      amountDue: fullAmount,
      amountExplanation: `The discount ended on ${lastDay}.`,
    };
  }
  return {
    amountDue: formatMoney(discount.amountMinor, charge.currency),
    amountExplanation: `Reduced by ${charge.discountPercent}% if you pay by ${lastDay}. After that it is ${fullAmount}.`,
    isDiscounted: true,
  };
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
  const pendingPhotoCount = charge.photoIds.length - charge.photos.length;
  return {
    ...buildAmountView(charge, timeZone, Date.now()),
    path,
    reference: formatReference(charge.reference),
    plate: charge.plate,
    violationCode: charge.violationCode,
    violationDescription: charge.violationDescription,
    statusLabel: charge.isSuspended ? "On hold" : STATUS_LABELS[charge.status],
    title: charge.kind === "warning" ? "Warning notice" : "Parking charge",
    banner: getBanner(charge),
    facts: listFacts(charge, timeZone),
    photoPaths: listReceivedPhotos(charge).map(({ id }) => `${path}/photos/${id}`),
    pendingPhotosLabel: pendingPhotoCount > 0 ? formatCount(pendingPhotoCount, "photo") : null,
    isPayable: isPayable(charge),
    isDisputable: isDisputable(charge),
    hasOpenDispute: charge.status === "disputed",
  };
}
