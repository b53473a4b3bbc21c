import { takeRightWhile } from "es-toolkit";

import type { DisputeDecision, DisputeStatement } from "../schemas/disputes";

/** Common reasons for a decision. Each fills the reply, which the supervisor can then edit. */
export const REPLY_TEMPLATES: Record<DisputeDecision["decision"], Record<string, string>> = {
  upheld: {
    "No payment found":
      "We searched our records for this plate and for similar ones, and found no payment or permit that covered the vehicle at that time.",
    "Paid time had ended":
      "Our records show that the paid time had ended before the notice was issued.",
    "Signs were clear":
      "The terms of parking are shown on signs at this location. The driver is responsible for reading them.",
    "Permit not valid there": "The permit did not cover this location or this time.",
  },
  cancelled: {
    "Valid payment or permit": "We found a payment or permit that covered the vehicle.",
    "Keying error": "You paid, but the plate was entered with a small error.",
    Goodwill: "The notice was issued correctly, but we have cancelled it on this occasion.",
    "Our error": "The notice was issued in error. We are sorry for the trouble.",
  },
};

export function listUnreadStatements(
  statements: DisputeStatement[],
  lastReadId: string | undefined,
): DisputeStatement[] {
  return takeRightWhile(statements, ({ id }) => id !== lastReadId);
}

/** Adds the template `reason` to `reply`, or removes it, and keeps whatever else was typed. */
export function toggleReason(reply: string, reason: string): string {
  return (reply.includes(reason) ? reply.replace(reason, "") : `${reply} ${reason}`).trim();
}

/** Removes every template from `reply`, because each suits only one decision. */
export function removeReasons(reply: string): string {
  const reasons = Object.values(REPLY_TEMPLATES).flatMap((templates) => Object.values(templates));
  return reasons.reduce((text, reason) => text.replace(reason, ""), reply).trim();
}
