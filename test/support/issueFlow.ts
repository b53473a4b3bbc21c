import { screen } from "@testing-library/react-native";

import { enterText, pressControl } from "./renderApp";
import { TEST_PLATE } from "../factories/entities";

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
