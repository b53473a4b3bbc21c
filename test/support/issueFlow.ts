import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import type { DraftChanges, IssueStep } from "@/lib/issue/chargeDraft";

import { enterText, pressControl, renderApp } from "./renderApp";
import { getTimestampFromNow, TEST_PLATE } from "../factories/entities";
import { savePhotoFiles } from "../factories/issuedCharge";
import type { TestOperator } from "../factories/testOperator";
import type { FakeServices } from "../fakes/fakeServices";

/** The zone and code of the charge. A fake API's data and a test operator both have them. */
type ChargeSetting = Pick<TestOperator, "zone" | "violationCode">;

/** Returns what the officer has entered on reaching `step`. The review has one photo. */
function buildStepValues({ zone, violationCode }: ChargeSetting, step: IssueStep): DraftChanges {
  const plate = { plate: TEST_PLATE };
  const vehicle = { ...plate, detailsPlate: TEST_PLATE, zoneId: zone.id };
  const violation = { ...vehicle, make: "Volkswagen", colour: "blue" };
  const evidence = {
    ...violation,
    violationCodeId: violationCode.id,
    photos: [{ id: randomUUID(), takenAt: getTimestampFromNow(0) }],
  };
  return { step, ...{ plate, vehicle, violation, evidence }[step] };
}

/** Starts the app on duty at `step` of the issue flow. */
export function renderIssueStep(
  services: FakeServices,
  setting: ChargeSetting,
  step: IssueStep,
  overrides: DraftChanges = {},
) {
  const values = { ...buildStepValues(setting, step), ...overrides };
  return renderApp(services, {
    isOnDuty: true,
    route: { name: "IssueCharge" },
    seedSession: async (session) => {
      await session.draft.startDraft(values);
      await savePhotoFiles(session, values.photos?.map(({ id }) => id) ?? []);
    },
  });
}

/** From Home, on duty. */
export async function openPlateStep(plate = TEST_PLATE): Promise<void> {
  await pressControl("Issue charge");
  await enterText("Plate", plate);
  await screen.findByText(/Not authorised|valid authorisation|Could not check/);
}

/** From the plate step. */
export async function continueToViolationStep(): Promise<void> {
  await pressControl("Continue");
  await pressControl("Volkswagen");
  await pressControl("Blue", "radio");
  await pressControl("Continue");
}

/** From the violation step. */
export async function continueToCamera(): Promise<void> {
  await pressControl(/Paid time expired/, "radio");
  await pressControl("Continue");
}

/** From the camera to the review. */
export async function takePhotos(photoCount = 1): Promise<void> {
  for (let index = 0; index < photoCount; index++) await pressControl("Take photo");
  await pressControl("Done");
}

/** From Home, on duty, to the review of a complete draft. */
export async function openReview(photoCount = 1): Promise<void> {
  await openPlateStep();
  await continueToViolationStep();
  await continueToCamera();
  await takePhotos(photoCount);
}

/** From the review to the ticket. */
export async function issueCharge(): Promise<void> {
  await pressControl("Issue");
  await screen.findByText("Charge issued");
}
