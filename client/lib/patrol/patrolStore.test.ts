import { range } from "es-toolkit";

import { runFrameLoop } from "@/lib/camera/frameLoop";
import { checkCachedVehicle } from "@/lib/checks/cachedCheck";
import { REPEAT_INTERVAL_MS } from "@/lib/checks/checkLog";
import { createPlateReader } from "@/lib/checks/plateReader";
import { createChecksEndpoint } from "@shared/schemas/checks";
import { buildPermit } from "@test/factories/entities";
import { addFlag } from "@test/factories/queue";
import { buildRecognisedLine } from "@test/factories/vehicles";
import { DEFAULT_PICTURE } from "@test/fakes/FakeFiles";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { createPatrolStore, IDLE_PAUSE_MS } from "./patrolStore";

const [PERMIT_PLATE, OTHER_PERMIT_PLATE, UNPAID_PLATE] = ["MT70WFA", "HM20WHV", "KL68XRT"];
const EMPTY_FRAMES = range(4).map(() => "");

async function startPatrol() {
  const { api, services } = createFakeApiDevice();
  const zoneId = api.data.zone.id;
  const addPermit = (plate: string) =>
    api.data.permits.push(buildPermit({ plate, zoneIds: [zoneId] }));
  [PERMIT_PLATE, OTHER_PERMIT_PLATE].forEach(addPermit);
  api.setFault(createChecksEndpoint, { type: "unreachable" });
  const session = await startTestSession(services);
  await session.shift.startShift();
  const patrol = createPatrolStore(session);
  patrol.setPaused(false);

  /** Opens the camera for one frame of each text. A comma separates plates that are side by side. */
  async function scanFrames(...texts: string[]): Promise<void> {
    const reader = createPlateReader(session);
    const abortController = new AbortController();
    await runFrameLoop(session, {
      signal: abortController.signal,
      takePicture: async () => {
        const uri = `file:///cache/${services.generateUuid()}.jpg`;
        services.photoFiles.temporaryFiles.set(uri, DEFAULT_PICTURE);
        const plates = texts.shift()?.split(",") ?? [];
        services.textRecogniser.lines = plates.map((plate, index) =>
          buildRecognisedLine(plate, { x: index * 800 }),
        );
        return uri;
      },
      onFrame: async (frame) => {
        const { check } = await reader.readFrame(frame.lines, { region: "GB", zoneId });
        if (check) await patrol.addCheck(check, zoneId, frame);
        if (texts.length === 0) abortController.abort();
      },
    });
  }

  const listLoggedPlates = () => session.checkLog.getState().unsentChecks.map(({ plate }) => plate);
  return { api, services, session, zoneId, patrol, addPermit, scanFrames, listLoggedPlates };
}

describe("a read", () => {
  it("counts from one frame when it matches a valid record", async () => {
    const { patrol, scanFrames } = await startPatrol();

    await scanFrames(PERMIT_PLATE);

    expect(patrol.getState()).toMatchObject({
      stop: null,
      results: [{ decision: { reason: "permit" } }],
    });
  });

  it("stops Patrol when an unauthorised plate repeats", async () => {
    const { patrol, scanFrames } = await startPatrol();

    await scanFrames(UNPAID_PLATE, "", UNPAID_PLATE);

    expect(patrol.getState().stop).toMatchObject({ decision: { reason: "not_authorised" } });
  });

  it.each([
    ["a single misread", ["MT70WFZ", PERMIT_PLATE]],
    ["a repeated misread of the vehicle that has just passed", [PERMIT_PLATE, "MT70WF", "MT70WF"]],
    ["a sign", ["BAY 12", "BAY 12", PERMIT_PLATE]],
    ["the same plate again", [PERMIT_PLATE, ...EMPTY_FRAMES, PERMIT_PLATE]],
  ])("does not count for %s", async (_description, texts) => {
    const { patrol, scanFrames, listLoggedPlates } = await startPatrol();

    await scanFrames(...texts);

    expect(patrol.getState()).toMatchObject({ stop: null, vehicleCount: 1 });
    expect(listLoggedPlates()).toEqual([PERMIT_PLATE]);
  });

  it("counts for a neighbour whose plate differs by one character", async () => {
    const { patrol, scanFrames } = await startPatrol();

    await scanFrames(PERMIT_PLATE, ...range(4).map(() => "MT70WFC"));

    expect(patrol.getState().stop?.check.plate).toBe("MT70WFC");
  });

  it("counts for each of two plates in view", async () => {
    const { patrol, scanFrames } = await startPatrol();
    const text = `${PERMIT_PLATE},${UNPAID_PLATE}`;

    await scanFrames(text, text);

    expect(patrol.getState()).toMatchObject({
      results: [{ check: { plate: PERMIT_PLATE } }],
      stop: { check: { plate: UNPAID_PLATE } },
    });
  });
});

describe("a stop", () => {
  async function stopPatrol(plate = UNPAID_PLATE) {
    const context = await startPatrol();
    await context.scanFrames(plate, plate);
    return context;
  }

  it("keeps its own frame and no other", async () => {
    const { files, temporaryFiles } = (await stopPatrol()).services.photoFiles;

    expect([files.size, temporaryFiles.size]).toEqual([1, 0]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])("that ends with keepsPhoto %s leaves %i files", async (keepsPhoto, expectedCount) => {
    const { patrol, services } = await stopPatrol();

    patrol.endStop({ keepsPhoto });

    expect(services.photoFiles.files.size).toBe(expectedCount);
  });

  it.each([
    ["does not recur at once", 0, false],
    ["recurs on the next round", REPEAT_INTERVAL_MS, true],
  ])("%s after Next", async (_description, delayMs, expected) => {
    const { patrol, services, scanFrames } = await stopPatrol();
    patrol.endStop();
    services.deviceClock.advanceTime(delayMs);
    patrol.setPaused(false);

    await scanFrames(UNPAID_PLATE, UNPAID_PLATE);

    expect(patrol.getState().stop !== null).toBe(expected);
  });

  it("occurs for an authorised vehicle that was flagged since it passed", async () => {
    const { api, session, patrol, scanFrames } = await startPatrol();
    await scanFrames(PERMIT_PLATE);
    addFlag(api, { plate: PERMIT_PLATE });
    await session.syncNow();

    await scanFrames(PERMIT_PLATE);

    expect(patrol.getState().stop?.decision.reason).toBe("flagged");
  });

  it("ends by itself when a newer check authorises the vehicle", async () => {
    const { session, patrol, zoneId, addPermit } = await stopPatrol();
    addPermit(UNPAID_PLATE);
    await session.syncNow();

    patrol.updateStop(await checkCachedVehicle(session, { plate: UNPAID_PLATE, zoneId }));

    expect(patrol.getState().stop).toBeNull();
    expect(session.checkLog.getState().unsentChecks).toMatchObject([{ verdict: "authorised" }]);
  });

  it("logs only the corrected plate, though the camera misreads it again", async () => {
    const { patrol, zoneId, scanFrames, listLoggedPlates } = await stopPatrol("MT70WFR");

    await patrol.correctStop(PERMIT_PLATE, zoneId);
    await scanFrames("MT70WFR", "MT70WFR");

    expect(patrol.getState().stop).toBeNull();
    expect(listLoggedPlates()).toEqual([PERMIT_PLATE]);
  });
});

it("pauses two minutes after the last vehicle", async () => {
  const { patrol, services, scanFrames } = await startPatrol();
  services.deviceClock.advanceTime(IDLE_PAUSE_MS * 0.75);
  await scanFrames(OTHER_PERMIT_PLATE);

  const pauseStates = range(2).map(() => {
    services.deviceClock.advanceTime(IDLE_PAUSE_MS * 0.75);
    return patrol.getState().isPaused;
  });

  expect(pauseStates).toEqual([false, true]);
});

it("gives up on a camera that fails three times in a row", async () => {
  const { session } = await startPatrol();
  const takePicture = vi.fn().mockRejectedValue(new Error("In use"));
  const { signal } = new AbortController();

  await expect(runFrameLoop(session, { takePicture, onFrame: vi.fn(), signal })).rejects.toThrow(
    "In use",
  );
  expect(takePicture).toHaveBeenCalledTimes(3);
});

it("deletes at the next start a frame that a crash left", async () => {
  const { services } = createFakeApiDevice();
  services.photoFiles.temporaryFiles.set("file:///cache/frame.jpg", DEFAULT_PICTURE);

  await startTestSession(services);

  expect(services.photoFiles.temporaryFiles.size).toBe(0);
});
