import { DEFAULT_NOTICE_FORMAT } from "./noticeTerms";
import type { Operator } from "../schemas/accounts";

/** The values of the settings that version 1.0 lacked, with which an operator works as it did then. */
export const ADDED_OPERATOR_SETTINGS = {
  noticeFormat: DEFAULT_NOTICE_FORMAT,
  contactPhone: "",
  contactEmail: null,
  appealInstructions: "",
  holdsDiscountInDispute: false,
  paymentsRecordedFrom: null,
  overdueThreshold: 3,
  overdueInstruction: "",
  locationRetentionDays: null,
  chargeRetentionDays: null,
} satisfies Partial<Operator>;
