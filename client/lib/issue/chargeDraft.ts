import { z } from "zod";

import type { Migration } from "@/lib/storage/storedValue";
import { capturedPhotoSchema } from "@shared/schemas/chargePhotos";
import { REVIEW_REASONS } from "@shared/schemas/chargeReviews";
import { chargeNoticeSchema } from "@shared/schemas/charges";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import { agentLocationSchema } from "@shared/schemas/locations";
import type { ViolationCode } from "@shared/schemas/violationCodes";

export const ISSUE_STEPS = ["plate", "vehicle", "violation", "evidence"] as const;
export type IssueStep = (typeof ISSUE_STEPS)[number];

const noticeFields = chargeNoticeSchema.shape;

/** The stored issue form, whose fields can be incomplete. `chargeFormSchema` validates it. */
export const chargeDraftSchema = z.object({
  /** Becomes the id of the charge. */
  id: idSchema,
  step: z.enum(ISSUE_STEPS),
  plate: z.string(),
  region: z.string(),
  zoneId: idSchema.nullable(),
  /** Null for a zone that came with a flag or an observation, until GPS confirms it. */
  zoneSource: noticeFields.zoneSource,
  /** The fix that selected the zone. */
  zoneFix: agentLocationSchema.nullable(),
  queueItemId: idSchema.nullable(),
  replacesChargeId: idSchema.nullable(),
  hasDrivenAway: z.boolean(),
  /** When the plate was first checked in its zone. */
  checkedAt: timestampSchema.nullable(),
  /** Where the vehicle was first photographed, or else checked. */
  vehicleFix: agentLocationSchema.nullable(),
  overrideReason: z.string(),
  acknowledgedAdvisories: noticeFields.advisories,
  /** The reviews that the officer was warned of, and accepted. */
  acceptedReviewReasons: z.array(z.enum(REVIEW_REASONS)),
  /** The observation that the chosen code relies on. It stays here after that observation ends. */
  observationId: idSchema.nullable(),
  /** The observation since whose start the officer confirmed that the vehicle has not moved. */
  confirmedObservationId: idSchema.nullable(),
  /** The plate for which the fields below were entered. */
  detailsPlate: z.string(),
  make: z.string(),
  model: z.string(),
  colour: noticeFields.colour.nullable(),
  bodyType: noticeFields.bodyType,
  violationCodeId: idSchema.nullable(),
  isWarning: z.boolean(),
  /** Null repeats the location of the user's last charge in the zone. */
  location: z.string().nullable(),
  registrationExpiry: z.string(),
  vinSuffix: z.string(),
  notes: z.string(),
  photos: z.array(capturedPhotoSchema),
});
export type ChargeDraft = z.infer<typeof chargeDraftSchema>;
export type DraftChanges = Partial<Omit<ChargeDraft, "id">>;

export const DRAFT_MIGRATIONS: Migration[] = [
  (draft: { confirmedObservationId: string | null }) => ({
    ...createEmptyDraft("", ""),
    ...draft,
    observationId: draft.confirmedObservationId,
  }),
];

/** The officer's decisions apply to one plate in one zone, and are reset when either changes. */
export const EMPTY_DECISIONS = {
  checkedAt: null,
  overrideReason: "",
  acknowledgedAdvisories: [],
  acceptedReviewReasons: [],
  observationId: null,
  confirmedObservationId: null,
} satisfies DraftChanges;

export const EMPTY_DETAILS = {
  detailsPlate: "",
  make: "",
  model: "",
  colour: null,
  bodyType: "car",
  violationCodeId: null,
  isWarning: false,
  location: null,
  registrationExpiry: "",
  vinSuffix: "",
  hasDrivenAway: false,
  replacesChargeId: null,
  vehicleFix: null,
  notes: "",
  photos: [],
} satisfies DraftChanges;

export const EMPTY_ZONE = { zoneId: null, zoneSource: null, zoneFix: null } satisfies DraftChanges;

export function createEmptyDraft(id: string, region: string): ChargeDraft {
  return {
    id,
    step: "plate",
    plate: "",
    region,
    queueItemId: null,
    ...EMPTY_ZONE,
    ...EMPTY_DECISIONS,
    ...EMPTY_DETAILS,
  };
}

export function hasVehicleDetails({ make, model, colour, bodyType }: ChargeDraft): boolean {
  return make !== "" || model !== "" || colour !== null || bodyType !== EMPTY_DETAILS.bodyType;
}

/** Whether anything has been entered after the plate step. */
export function hasDetails(draft: ChargeDraft): boolean {
  const { violationCodeId, notes, photos } = draft;
  return hasVehicleDetails(draft) || violationCodeId !== null || notes !== "" || photos.length > 0;
}

export function hasContent(draft: ChargeDraft): boolean {
  return draft.plate !== "" || hasDetails(draft);
}

/** The officer must then say whether the plate was corrected or the vehicle is another one. */
export function hasDetailsOfOtherPlate(draft: ChargeDraft): boolean {
  return draft.replacesChargeId === null && hasDetails(draft) && draft.detailsPlate !== draft.plate;
}

/** Compares the zone only if `zoneId` is given. */
export function isDraftOfVehicle(
  draft: ChargeDraft,
  { plate, zoneId }: { plate: string; zoneId?: string },
): boolean {
  return draft.plate === plate && (zoneId === undefined || draft.zoneId === zoneId);
}

export function getPlateChanges(draft: ChargeDraft, plate: string): DraftChanges {
  return plate === draft.plate ? {} : { plate, ...EMPTY_DECISIONS };
}

const UNEXCUSED_REASON = "No permit or payment excuses this violation";

function getOverrideReason(
  { overrideReason }: ChargeDraft,
  { appliesWhenAuthorised }: ViolationCode,
): string {
  if (overrideReason !== "" && overrideReason !== UNEXCUSED_REASON) return overrideReason;
  return appliesWhenAuthorised ? UNEXCUSED_REASON : "";
}

/** `duplicate_charge` is about one violation code, so another code needs a new acknowledgement. */
export function getViolationChanges(
  draft: ChargeDraft,
  violationCode: ViolationCode,
): DraftChanges {
  const violationCodeId = violationCode.id;
  if (violationCodeId === draft.violationCodeId) return {};
  const acknowledgedAdvisories = draft.acknowledgedAdvisories.filter(
    (type) => type !== "duplicate_charge",
  );
  // The first choice keeps the confirmation with which the charge was started.
  const confirmedObservationId =
    draft.violationCodeId === null ? draft.confirmedObservationId : null;
  return {
    violationCodeId,
    acknowledgedAdvisories,
    confirmedObservationId,
    overrideReason: getOverrideReason(draft, violationCode),
  };
}
