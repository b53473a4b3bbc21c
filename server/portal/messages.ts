import { RATE_LIMIT_WINDOW_MINUTES } from "./rateLimits";

type Tone = "primary" | "success" | "warning" | "danger";

export interface Message {
  tone: Tone;
  /** The id of a symbol in icons.svg. */
  icon: string;
  heading: string;
  text: string;
}

export const MESSAGES = {
  chargeNotSynced: {
    tone: "warning",
    icon: "clock",
    heading: "This charge isn’t here yet",
    text:
      "A new notice can take a few hours to reach us if it was issued without signal. " +
      "Keep your notice and try again later. If it still isn’t here tomorrow, contact us.",
  },
  chargeErased: {
    tone: "primary",
    icon: "check-circle",
    heading: "This charge is no longer held",
    text: "We have deleted our record of it.",
  },
  statementLimit: {
    tone: "warning",
    icon: "alert-circle",
    heading: "We can’t take another statement here",
    text: "This dispute already has many. To add more, contact us.",
  },
  chargeSuspended: {
    tone: "warning",
    icon: "clock",
    heading: "This notice is on hold",
    text: "We are checking a correction to it. Don’t pay it for now. The outcome will appear here.",
  },
  chargeReplaced: {
    tone: "success",
    icon: "check-circle",
    heading: "This notice was withdrawn",
    text: "It had an error, so don’t pay it. If you were given a corrected notice, follow that one.",
  },
  warning: {
    tone: "primary",
    icon: "alert-circle",
    heading: "This is only a warning",
    text: "There is nothing to pay. Parking like this again may lead to a charge.",
  },
  lookupFailed: {
    tone: "warning",
    icon: "clock",
    heading: "We can’t find that charge yet",
    text:
      "Check both details against your notice. A new notice can take a few hours to appear " +
      "here, so keep it and try again later.",
  },
  disputeReceived: {
    tone: "success",
    icon: "check-circle",
    heading: "We have your dispute",
    text:
      "We’ll look at what you told us alongside the evidence. The decision will appear with " +
      "the charge, and we’ll email it if you gave an address.",
  },
  disputeClosed: {
    tone: "warning",
    icon: "alert-circle",
    heading: "This charge has been decided",
    text: "It can no longer be disputed, so your statement wasn’t sent. The charge shows the decision.",
  },
  home: {
    tone: "primary",
    icon: "search",
    heading: "Looking for a parking charge?",
    text: "Scan the code on your notice, or enter the whole address printed on it.",
  },
  pageNotFound: {
    tone: "primary",
    icon: "search",
    heading: "Page not found",
    text: "Scan the code on your notice again, or check the address printed on it.",
  },
  rateLimited: {
    tone: "warning",
    icon: "clock",
    heading: "Too many attempts",
    text: `Please wait ${RATE_LIMIT_WINDOW_MINUTES} minutes, then try again.`,
  },
  invalidRequest: {
    tone: "warning",
    icon: "alert-circle",
    heading: "We couldn’t read that",
    text: "Go back and try again. If you wrote a long statement, shorten it first.",
  },
  serverError: {
    tone: "danger",
    icon: "alert-circle",
    heading: "Something went wrong",
    text: "The problem is on our side. Please try again in a few minutes.",
  },
} satisfies Record<string, Message>;
