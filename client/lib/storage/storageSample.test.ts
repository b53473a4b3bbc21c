import { permitSchema } from "@shared/schemas/authorisations";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import sample from "./storageSample.v1.json";

// Phones hold these values. If a test fails, convert the values on read; never edit the sample.

const SAMPLE_EPOCH_MS = Date.parse("2027-01-07T11:30:00Z");

/** Returns the values of the user's keys that start with `keyPrefix`. */
function listSampleValues(keyPrefix: string) {
  return Object.entries(sample)
    .filter(([key]) => key.startsWith(`user:${sample.profile.value.user.id}:${keyPrefix}`))
    .map(([, { value }]) => value);
}

function openSample() {
  const { services } = createFakeApiDevice();
  for (const [key, envelope] of Object.entries(sample)) {
    services.storage.values.set(key, JSON.stringify(envelope));
  }
  services.connectivity.setOnline(false);
  services.deviceClock.moveWallClock(SAMPLE_EPOCH_MS - Date.now());
  return startTestSession(services);
}

describe("storage in format version 1", () => {
  it("restores an outbox item of each entity, with its payload unchanged", async () => {
    const { outbox } = await openSample();

    expect(outbox.getState().items.map(({ entity, payload }) => [entity.name, payload])).toEqual(
      listSampleValues("outbox:").map(({ entity, payload }) => [entity, payload]),
    );
  });

  it("restores the draft", async () => {
    const { draft } = await openSample();

    expect(draft.getState().draft).toMatchObject(listSampleValues("chargeDraft")[0]);
  });

  it("restores the shift", async () => {
    const { shift } = await openSample();

    const [{ startEventId, startedAt }] = listSampleValues("shift");
    expect(shift.getState().shift).toMatchObject({ id: startEventId, startedAt });
  });

  it("restores the unsent fixes", async () => {
    const { outbox } = await openSample();

    expect(outbox.getState().batches[0].records).toMatchObject(listSampleValues("fixes:")[0]);
  });

  it("finds a cached permit in its shard, with the fields that were added since", async () => {
    const permit = listSampleValues("cache:permits:items:")[0][0];
    const { referenceCache } = await openSample();

    const { records } = await referenceCache.findPlateRecords({
      plate: permit.plate,
      zoneId: null,
    });

    expect(permitSchema.array().parse(records.permits)).toMatchObject([permit]);
  });
});
