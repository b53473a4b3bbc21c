import { z } from "zod";

import { chargeNoticeSchema } from "@shared/schemas/charges";
import { locationSchema } from "@shared/schemas/zones";

import { type ChargeDraft, chargeDraftSchema, ISSUE_STEPS, type IssueStep } from "./chargeDraft";

const draftFields = chargeDraftSchema.shape;
const noticeFields = chargeNoticeSchema.shape;

function allowBlank(schema: z.ZodString): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .toUpperCase()
    .superRefine((text, context) => {
      const [issue] = schema.safeParse(text).error?.issues ?? [];
      if (issue && text !== "") context.addIssue(issue.message);
    });
}

/** A complete draft, by the field rules that the server applies. */
export const chargeFormSchema = chargeDraftSchema.extend({
  plate: noticeFields.plate,
  region: noticeFields.region,
  zoneId: draftFields.zoneId.pipe(z.string("Choose the zone")),
  make: noticeFields.make,
  model: noticeFields.model.unwrap(),
  colour: draftFields.colour.pipe(noticeFields.colour),
  violationCodeId: draftFields.violationCodeId.pipe(z.string("Choose the violation")),
  location: locationSchema.nullable(),
  registrationExpiry: allowBlank(noticeFields.registrationExpiry.unwrap().unwrap()),
  vinSuffix: allowBlank(noticeFields.vinSuffix.unwrap().unwrap()),
  notes: noticeFields.notes.unwrap(),
  photos: draftFields.photos.superRefine((photos, context) => {
    const { error } = noticeFields.photoIds.safeParse(photos.map(({ id }) => id));
    for (const { message } of error?.issues ?? []) context.addIssue(message);
  }),
});
export type CompleteDraft = z.output<typeof chargeFormSchema>;

export const STEP_FIELDS: Record<IssueStep, (keyof ChargeDraft)[]> = {
  plate: ["plate", "region", "zoneId"],
  vehicle: ["make", "colour", "model", "registrationExpiry", "vinSuffix"],
  violation: ["zoneId", "violationCodeId", "location", "notes"],
  evidence: ["photos"],
};

/** Returns the first step that shows one of `fieldNames`. */
export function findStepOfFields(fieldNames: string[]): IssueStep | undefined {
  return ISSUE_STEPS.find((step) => STEP_FIELDS[step].some((name) => fieldNames.includes(name)));
}
