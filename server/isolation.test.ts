import { EventEmitter, once } from "node:events";
import { mkdir, rm } from "node:fs/promises";

import { noop, range } from "es-toolkit";

import { DAY_MS } from "@shared/rules/time";
import { uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { getHealthEndpoint } from "@shared/schemas/health";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { insertRecords, type RecordIds } from "@test/access/fixture";
import { buildImportForm } from "@test/factories/console";
import { buildPermit, getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { DEFAULT_PICTURE } from "@test/fakes/FakeFiles";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { checkDeployment } from "./checkDeployment";
import { connectDatabase, POOL_SIZE, REQUEST_TIMEOUTS } from "./db/database";
import { getIds } from "./db/rows";
import { permits } from "./db/schema";
import { scopeToOperator } from "./db/ScopedDatabase";
import { MAX_PLATE_RECORD_COUNT } from "./features/authorisations/currentRecords";
import { lockAllPlates } from "./features/cases/reviews/locks";
import { createLogger } from "./logger";
const server = setUpTestServer();

function issueCharge(operator: TestOperator) {
  return operator.officer.callEndpoint(createChargeEndpoint, { body: operator.buildNotice() });
}

/** Takes the operator's reviews lock and then does nothing, as a frozen process would. */
async function holdReviewsLock(operator: TestOperator, timeouts = {}) {
  const database = connectDatabase(server.config.DATABASE_URL, createLogger("silent"), timeouts);
  const events = new EventEmitter();
  const transaction = scopeToOperator(database, operator.id).runTransaction(async (db) => {
    await lockAllPlates(db);
    events.emit("locked");
    await once(events, "release");
  });
  await once(events, "locked");

  return async () => {
    events.emit("release");
    await transaction.catch(noop);
    await database.$client.end();
  };
}

it.each(Object.keys(REQUEST_TIMEOUTS))("sets %s on its connections", async (name) => {
  expect((await server.database.$client.query(`show ${name}`)).rows[0][name]).not.toBe("0");
});

it("serves an operator while another's requests wait for a lock", async () => {
  const [blockedOperator, operator] = [
    await createTestOperator(server),
    await createTestOperator(server),
  ];
  const releaseLock = await holdReviewsLock(blockedOperator);
  const blockedRequests = range(2 * POOL_SIZE).map(() => issueCharge(blockedOperator));

  const { status } = await issueCharge(operator);
  await releaseLock();
  await Promise.all(blockedRequests);

  expect(status).toBe(201);
});

it("stores a charge once the lock's idle holder has timed out", async () => {
  const operator = await createTestOperator(server);
  const releaseLock = await holdReviewsLock(operator, {
    idle_in_transaction_session_timeout: "200ms",
  });

  const { status } = await issueCharge(operator);
  await releaseLock();

  expect(status).toBe(201);
});

it("lists a bounded number of a plate's permits, including the one that is valid", async () => {
  const { db, officer, zone } = await createTestOperator(server);
  const validPermit = buildPermit({ zoneIds: [zone.id] });
  const futurePeriod = {
    validFrom: getTimestampFromNow(DAY_MS),
    validTo: getTimestampFromNow(2 * DAY_MS),
  };
  await db.insert(permits, [
    ...range(MAX_PLATE_RECORD_COUNT).map(() =>
      buildPermit({ ...futurePeriod, zoneIds: [zone.id] }),
    ),
    validPermit,
  ]);

  const { body } = await officer.callEndpoint(getVehicleEndpoint, { params: validPermit });

  expect(getIds(body.permits)).toHaveLength(MAX_PLATE_RECORD_COUNT);
  expect(getIds(body.permits)).toContain(validPermit.id);
});

it("answers /health when a check never ends", async () => {
  vi.spyOn(server.photoStorage, "checkStorage").mockReturnValueOnce(new Promise(noop));

  expect((await createTestClient(server.url).callEndpoint(getHealthEndpoint)).status).toBe(503);
});

describe("with the media volume unmounted", () => {
  let operator: TestOperator;
  let ids: RecordIds;

  beforeAll(async () => {
    const directory = server.config.MEDIA_DIRECTORY;
    operator = await createTestOperator(server);
    ids = await insertRecords(server, operator);
    await rm(directory, { recursive: true });
    await mkdir(directory);
    server.logger.level = "silent";
  });

  it("refuses an upload with a status that a phone retries", async () => {
    const body = buildImportForm(DEFAULT_PICTURE, {
      id: ids.unsentPhotoId,
      takenAt: getTimestampFromNow(0),
    });

    expect(
      (
        await operator.officer.callEndpoint(uploadPhotoEndpoint, {
          params: { id: ids.chargeId },
          body,
        })
      ).status,
    ).toBe(500);
  });

  it("fails /health", async () => {
    expect((await operator.officer.callEndpoint(getHealthEndpoint)).error.code).toBe(
      "media_unavailable",
    );
  });

  it("refuses to start", async () => {
    await expect(checkDeployment(server)).rejects.toThrow("Is it mounted?");
  });
});
