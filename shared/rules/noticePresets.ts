import { DEFAULT_NOTICE_FORMAT } from "./noticeTerms";
import type { Operator } from "../schemas/accounts";

type NoticeSettings = Pick<
  Operator,
  "noticeFormat" | "noticeWording" | "discountPercent" | "discountDays"
>;

/** Starting points for an operator's own wording. They are not legal advice. */
export const NOTICE_PRESETS = {
  "Private land": {
    discountPercent: 40,
    discountDays: 14,
    noticeFormat: { ...DEFAULT_NOTICE_FORMAT, zoneLabel: "Site", paymentDays: 28 },
    noticeWording:
      "Signs at this site set out the terms of parking, and the vehicle was parked in breach of them during the period shown. " +
      "The driver must pay this charge to the creditor named below. All of it was unpaid at the time of issue. " +
      "To dispute the charge or to complain, use the address above. If we reject a dispute, we will explain how to appeal independently.",
  },
  Council: {
    discountPercent: 50,
    discountDays: 14,
    noticeFormat: {
      ...DEFAULT_NOTICE_FORMAT,
      title: "PENALTY CHARGE NOTICE",
      issuerLabel: "Enforcement authority",
      issueTimeLabel: "Contravention and service",
      violationLabel: "Grounds",
      amountLabel: "Penalty charge",
      paymentDays: 28,
      countsIssueDay: true,
    },
    noticeWording:
      "The officer believes that a penalty charge is payable on the grounds shown. " +
      "If it is not paid by the due date, we may send a notice to owner to the vehicle's owner. " +
      "We will consider any challenge that reaches us before then. " +
      "After a notice to owner, the owner may make formal representations, even after an earlier challenge, and may appeal to an adjudicator if we reject them.",
  },
  "City or campus": {
    discountPercent: null,
    discountDays: null,
    noticeFormat: {
      ...DEFAULT_NOTICE_FORMAT,
      title: "NOTICE OF PARKING VIOLATION",
      issuerLabel: "Send payment to",
      amountLabel: "Penalty",
      paymentInstructions: "Payment may be sent by mail.",
      paymentDays: 21,
      hasRegistrationFields: true,
    },
    noticeWording:
      "Pay the penalty or contest this notice by the due date. " +
      "To contest it, ask for an initial review at the address above or by mail. The review is free.",
  },
} satisfies Record<string, NoticeSettings>;
