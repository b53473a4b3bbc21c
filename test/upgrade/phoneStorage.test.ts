import { getPhotoPath } from "@/lib/photos/photoPaths";
import STORAGE_SAMPLE from "@/lib/storage/storageSample.v1.json";
import { flags, violationCodes, zones } from "@server/db/schema";

import LIST_SAMPLE from "./storedListSample.v1.json";
import { buildViolationCode, buildZone } from "../factories/entities";
import { createTestOperator } from "../factories/testOperator";
import { DEFAULT_PICTURE } from "../fakes/FakeFiles";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { startTestSession } from "../support/testRuntime";

// Together the samples are one version 1.0 phone. If a test fails, add a migration; never edit them.

const SAMPLE_ENTRIES = Object.entries({ ...STORAGE_SAMPLE, ...LIST_SAMPLE });
const SAMPLE_EPOCH_MS = Date.parse("2027-01-07T11:30:00Z");
const { user } = STORAGE_SAMPLE.profile.value;

function listValues(keyPrefix: string) {
  return SAMPLE_ENTRIES.filter(([key]) => key.startsWith(`user:${user.id}:${keyPrefix}`)).map(
    ([, { value }]) => value,
  );
}

const payloads = Object.fromEntries(
  listValues("outbox:").map(({ entity, payload }) => [entity, payload]),
);
const [recentCharge] = listValues("recentCharges")[0].items;
const [flag] = listValues("queue")[0].items;
const photoIds = [
  payloads.photo.id,
  listValues("chargeDraft")[0].photos[0].id,
  ...recentCharge.photoIds,
];

const server = setUpTestServer();

function openSampleOffline(token = "token") {
  const services = createRealApiDevice(server);
  services.tokenStorage.token = token;
  for (const [key, envelope] of SAMPLE_ENTRIES) {
    services.storage.values.set(key, JSON.stringify(envelope));
  }
  for (const id of photoIds) {
    services.photoFiles.files.set(getPhotoPath(user.id, id), DEFAULT_PICTURE);
  }
  services.connectivity.setOnline(false);
  services.deviceClock.moveWallClock(SAMPLE_EPOCH_MS - Date.now());
  return startTestSession(services);
}

describe("a version 1.0 phone without signal", () => {
  it("lists its recent charge, also after a second start", async () => {
    const { charges } = await startTestSession((await openSampleOffline()).services);

    expect(charges.getState().items).toMatchObject([{ id: payloads.charge.id }, recentCharge]);
  });

  it.each(["queue", "pins", "observations"])("has the records of its %s", async (name) => {
    const [record] = listValues(name)[0].items;

    const session = await openSampleOffline();

    expect(session[name].findServerItem(record.id)).toMatchObject(record);
  });

  it("keeps the photos of its outbox, draft and recent charge", async () => {
    const { services } = await openSampleOffline();

    expect(services.photoFiles.files.size).toBe(photoIds.length);
  });
});

describe("a version 1.0 phone that syncs", () => {
  let outboxState;

  async function listRows(tableName: string) {
    const text = `select * from ${tableName} where operator_id = $1`;
    return (await server.database.$client.query(text, [user.operatorId])).rows;
  }

  beforeAll(async () => {
    const { db, createUser } = await createTestOperator(server, { id: user.operatorId });
    await db.insert(
      violationCodes,
      buildViolationCode({ id: payloads.charge.violationCodeId, code: "06" }),
    );
    await db.insert(zones, buildZone({ id: flag.zoneId, name: "Old Quay" }));
    await db.insert(flags, flag);
    const { outbox, services } = await openSampleOffline((await createUser(user)).token);

    services.connectivity.setOnline(true);
    await outbox.flushOutbox();
    outboxState = outbox.getState();
  });

  it("has every item accepted", () => {
    const sampleIds = Object.values(payloads).map(({ id }) => id);

    expect(outboxState.items.filter(({ id }) => sampleIds.includes(id))).toEqual([]);
  });

  it.each([
    ["shift", "shifts", { id: payloads.shiftEvent.id }],
    ["charge", "charges", { id: payloads.charge.id }],
    ["photo", "charge_photos", { id: payloads.photo.id }],
    ["print", "charge_prints", { id: payloads.print.id }],
    ["void request", "reviews", { id: payloads.voidRequest.id }],
    ["pin", "sweep_pins", { id: payloads.pin.id }],
    [
      "ended observation",
      "observations",
      { id: payloads.observation.id, ended_at: expect.anything() },
    ],
    ["resolution", "queue_items", { id: flag.id, charge_id: payloads.charge.id }],
    ["fix", "agent_locations", { agent_id: user.id }],
  ])("stores its %s", async (_record, tableName, expectedRow) => {
    expect(await listRows(tableName)).toContainEqual(expect.objectContaining(expectedRow));
  });
});
