import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

async function startOfflinePhone() {
  const { services } = createFakeApiDevice();
  services.connectivity.setOnline(false);
  return { services, session: await startTestSession(services) };
}

/** Kills the app as soon as the first storage write of `changeShift` is complete. */
async function restartAfterFirstWrite(services, changeShift) {
  const { writeEntries } = services.storage;
  await new Promise((resolve) => {
    vi.spyOn(services.storage, "writeEntries").mockImplementationOnce((entries) => {
      resolve(writeEntries(entries));
      return new Promise(() => {});
    });
    void changeShift();
  });
  return startTestSession(services);
}

describe("a kill during a shift change", () => {
  it("leaves the user on duty if the start event was stored", async () => {
    const { services, session } = await startOfflinePhone();

    const { shift, outbox } = await restartAfterFirstWrite(services, session.shift.startShift);

    expect(shift.getState().shift).toMatchObject({ id: outbox.getState().items[0].id });
  });

  it("leaves the user off duty if the end event was stored", async () => {
    const { services, session } = await startOfflinePhone();
    await session.shift.startShift();
    await session.outbox.flushOutbox();

    const { shift } = await restartAfterFirstWrite(services, session.shift.endShift);

    expect(shift.getState().shift).toBeNull();
  });
});
