import { z } from "zod";

import { createTextSchema, regionSchema } from "./common";

const labelSchema = createTextSchema(30).min(1, "Enter a label");

export const noticeFormatSchema = z.object({
  title: createTextSchema(60).min(1, "Enter a title"),
  issuerLabel: labelSchema,
  zoneLabel: labelSchema,
  issueTimeLabel: labelSchema,
  violationLabel: labelSchema,
  amountLabel: labelSchema,
  /** Printed in bold below the amount. */
  paymentInstructions: createTextSchema(200),
  /** Null prints no due date. */
  paymentDays: z.int().min(1).max(365).nullable(),
  /** Whether the day of issue is the first day of the discount period and of `paymentDays`. */
  countsIssueDay: z.boolean(),
  /** Whether the officer is asked for the registration's expiry and the end of the VIN. */
  hasRegistrationFields: z.boolean(),
});
export type NoticeFormat = z.infer<typeof noticeFormatSchema>;

export const noticeWordingSchema = createTextSchema(1000).min(1, "Enter the wording to print");
export const postalAddressSchema = createTextSchema(300);
export const officerNumberSchema = createTextSchema(20);

/** The settings with which a ticket was first printed. Later changes to them do not affect it. */
export const noticeTermsSchema = noticeFormatSchema.extend({
  operatorName: createTextSchema(120),
  postalAddress: postalAddressSchema,
  wording: createTextSchema(1000),
  /** Null for the operator's current portal. */
  portalUrl: createTextSchema(500).nullable(),
  /** Null never prints a plate's region. */
  homeRegion: regionSchema.nullable(),
});
export type NoticeTerms = z.infer<typeof noticeTermsSchema>;
