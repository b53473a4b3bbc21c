import { MINUTE_MS } from "./time";

/** A phone's corrected time that differs more from the server's shows that its clock was changed. */
export const MAX_CLOCK_ERROR_MS = MINUTE_MS;
