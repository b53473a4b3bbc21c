import { randomUUID } from "node:crypto";

import { getPhotoPath } from "@/lib/photos/photoPaths";
import { buildChargeNotice, getTimestampFromNow, TEST_PLATE } from "@test/factories/entities";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { selectUnfinishedDraft } from "./draftStore";

let services;
let session;
let draft;

beforeEach(async () => {
  ({ services } = createFakeApiDevice());
  services.connectivity.setOnline(false);
  session = await startTestSession(services);
  const photo = { id: randomUUID(), takenAt: getTimestampFromNow(0) };
  await services.photoFiles.savePhoto(
    "file:///cache/1.jpg",
    getPhotoPath(session.userId, photo.id),
  );
  await session.draft.startDraft({ plate: TEST_PLATE });
  draft = { ...session.draft.getState().draft, photos: [photo] };
  await session.draft.saveDraft(draft);
});

const enqueueCharge = () =>
  session.charges.issueCharge(buildChargeNotice({ id: draft.id }), draft.photos);

async function getDraftAfterRestart() {
  return selectUnfinishedDraft((await startTestSession(services)).draft.getState());
}

it("restores the draft with its id and photos after a restart", async () => {
  expect(await getDraftAfterRestart()).toEqual(draft);
});

it("does not offer a draft that was issued just before the app was killed", async () => {
  await enqueueCharge();

  expect(await getDraftAfterRestart()).toBeNull();
});

it("does not offer an issued draft whose charge left the outbox before the kill", async () => {
  await enqueueCharge();
  services.connectivity.setOnline(true);
  await session.syncNow();

  expect(await getDraftAfterRestart()).toBeNull();
});

it("keeps the photo files of an issued draft when the next draft starts", async () => {
  await enqueueCharge();

  await session.draft.startDraft();

  expect(services.photoFiles.files.size).toBe(1);
});

it("deletes the photo files of an unissued draft when the next draft starts", async () => {
  await session.draft.startDraft();

  expect(services.photoFiles.files.size).toBe(0);
});

it("ignores a late save of a discarded draft", async () => {
  await session.draft.discardDraft();

  await session.draft.saveDraft(draft);

  expect(await getDraftAfterRestart()).toBeNull();
});
