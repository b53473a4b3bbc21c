import { compact, sortBy } from "es-toolkit";
import {
  CheckCircle,
  Clock,
  CreditCard,
  Edit3,
  Eye,
  FileText,
  type Icon,
  MessageSquare,
  Paperclip,
  Printer,
  Send,
  XCircle,
} from "react-feather";

import { SERVICE_METHOD_LABELS } from "@shared/format/charge";
import { formatMoney } from "@shared/format/money";
import { formatValves } from "@shared/format/observationPeriod";
import {
  DISPUTE_STATUS_LABELS,
  REVIEW_REASON_LABELS,
  REVIEW_STATUS_LABELS,
} from "@shared/format/review";
import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Charge } from "@shared/schemas/charges";
import type { ChargeEvidence } from "@shared/schemas/console/charges";

import type { Tone } from "../theme/theme";
export interface ChargeEvent {
  at: string;
  icon: Icon;
  tone: Tone;
  title: string;
  userName?: string | null;
  /** What a person wrote. */
  texts?: (string | null)[];
  /** The motorist's photos. */
  photoIds?: string[];
}

function listReviewEvents(review: ChargeReview): ChargeEvent[] {
  const { reason, status, openedAt, detail, decidedAt, decidedByName, note } = review;
  return compact<ChargeEvent | null>([
    {
      at: openedAt,
      icon: Eye,
      tone: "warning",
      title: `Review: ${REVIEW_REASON_LABELS[reason]}`,
      texts: [detail],
    },
    decidedAt !== null && status === "confirmed"
      ? {
          at: decidedAt,
          icon: CheckCircle,
          tone: "primary",
          title: REVIEW_STATUS_LABELS[status],
          userName: decidedByName,
          texts: [note],
        }
      : null,
  ]);
}

function listDecisionEvents({
  dispute,
  cancelledAt,
  cancelledByName,
  cancellationNote,
}: Charge): ChargeEvent[] {
  const events: ChargeEvent[] = [];
  if (dispute?.decidedAt && dispute.decisionId) {
    const { decidedAt, status, decidedByName, reply, appealCode, note } = dispute;
    events.push({
      at: decidedAt,
      icon: Send,
      tone: "primary",
      title: DISPUTE_STATUS_LABELS[status],
      userName: decidedByName,
      texts: [
        reply && `Reply: ${reply}`,
        appealCode && `Appeal code: ${appealCode}`,
        `Note: ${note}`,
      ],
    });
  }
  if (cancelledAt && cancelledAt !== events[0]?.at) {
    events.push({
      at: cancelledAt,
      icon: XCircle,
      tone: "danger",
      title: "Cancelled",
      userName: cancelledByName,
      texts: [cancellationNote],
    });
  }
  return events;
}

/** Lists everything that has happened to a charge, oldest first. */
export function listChargeEvents({
  charge,
  statements,
  observation,
}: ChargeEvidence): ChargeEvent[] {
  const events: ChargeEvent[] = [
    ...compact([observation]).map(({ startedAt, agentName, valves }): ChargeEvent => ({
      at: startedAt,
      icon: Clock,
      tone: "muted",
      title: "Observation started",
      userName: agentName,
      texts: [valves && formatValves(valves)],
    })),
    {
      at: charge.issuedAt,
      icon: FileText,
      tone: "primary",
      title: "Issued",
      userName: charge.agentName,
      texts: [charge.notes],
    },
    ...charge.prints.map(({ printedAt }, index): ChargeEvent => ({
      at: printedAt,
      icon: Printer,
      tone: "muted",
      title: index === 0 ? "Printed" : "Reprinted",
    })),
    ...compact([charge.service]).map(({ at, method }): ChargeEvent => ({
      at,
      icon: Paperclip,
      tone: "muted",
      title: SERVICE_METHOD_LABELS[method],
    })),
    ...charge.addedNotes.map(({ at, userName, text }): ChargeEvent => ({
      at,
      icon: Edit3,
      tone: "muted",
      title: "Note",
      userName,
      texts: [text],
    })),
    ...charge.reviews.flatMap(listReviewEvents),
    ...statements.map(({ submittedAt, statement, photoIds }, index): ChargeEvent => ({
      at: submittedAt,
      icon: MessageSquare,
      tone: "warning",
      title: index === 0 ? DISPUTE_STATUS_LABELS.open : "Further statement",
      texts: [statement],
      photoIds,
    })),
    ...listDecisionEvents(charge),
    ...charge.payments.map(({ paidAt, amountMinor }): ChargeEvent => ({
      at: paidAt,
      icon: CreditCard,
      tone: amountMinor > 0 ? "success" : "warning",
      title: `${amountMinor > 0 ? "Paid" : "Refunded"} ${formatMoney(Math.abs(amountMinor), charge.currency)}`,
    })),
  ];
  return sortBy(events, ["at"]);
}
