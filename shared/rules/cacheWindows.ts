import { DAY_MS } from "./time";

/** How long after its end a payment is still sent to phones and shown in a check. */
export const PAYMENT_CACHE_WINDOW_MS = DAY_MS;

/** The same period for permits and whitelist entries. */
export const PERMIT_CACHE_WINDOW_MS = 30 * DAY_MS;
