/** Replaces the confirmation of a new code when a limit prevented one. */
export const USE_EMAILED_CODE_MESSAGE = "Use the code in the newest email";

/** What the user reads for each error code of the sign-in routes. */
export const SIGN_IN_ERROR_MESSAGES = {
  account_not_set_up: "Your account is not set up. Contact your operator administrator.",
  code_incorrect: "That code isn't right. Check the newest email and try again.",
  code_expired: "That code no longer works. Send a new one.",
  email_unavailable: "We couldn't send the email. Please try again.",
};
