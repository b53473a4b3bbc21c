import { randomUUID } from "node:crypto";

import { issueTestCharge } from "@test/factories/issuedCharge";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { getPhotoPath } from "./photoPaths";

function startPhone() {
  return startTestSession(createFakeApiDevice().services);
}

async function savePhotoFile({ services, clock, userId }) {
  const photo = { id: randomUUID(), takenAt: clock.getTimestamp() };
  await services.photoFiles.savePhoto("file:///cache/picture.jpg", getPhotoPath(userId, photo.id));
  return photo;
}

async function countFilesAfterRestart({ services }): Promise<number> {
  await startTestSession(services);
  return services.photoFiles.files.size;
}

describe("a restart", () => {
  it("deletes a photo that no record refers to", async () => {
    const session = await startPhone();
    await savePhotoFile(session);

    expect(await countFilesAfterRestart(session)).toBe(0);
  });

  it("keeps a photo of the draft", async () => {
    const session = await startPhone();
    await session.draft.startDraft({ photos: [await savePhotoFile(session)] });
    await session.draft.saveDraft(session.draft.getState().draft);

    expect(await countFilesAfterRestart(session)).toBe(1);
  });

  it("keeps a pending photo", async () => {
    const session = await startPhone();
    session.services.connectivity.setOnline(false);
    await issueTestCharge(session);

    expect(await countFilesAfterRestart(session)).toBe(1);
  });

  it("keeps an uploaded photo of a recent charge", async () => {
    const session = await startPhone();
    await issueTestCharge(session);
    await session.outbox.flushOutbox();

    expect(await countFilesAfterRestart(session)).toBe(1);
  });

  it("keeps every photo while an outbox item is unreadable", async () => {
    const session = await startPhone();
    const photo = await savePhotoFile(session);
    await session.storage.writeEntries([[`outbox:${photo.id}`, "{"]]);

    expect(await countFilesAfterRestart(session)).toBe(1);
  });

  it("keeps another user's photo", async () => {
    const session = await startPhone();
    await savePhotoFile({ ...session, userId: randomUUID() });

    expect(await countFilesAfterRestart(session)).toBe(1);
  });
});
