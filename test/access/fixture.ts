import { randomUUID } from "node:crypto";

import { once } from "es-toolkit";

import { insertRow } from "@server/db/rows";
import * as schema from "@server/db/schema";
import { storeChargePhoto } from "@server/features/charges/chargePhotos";
import { getObservation } from "@server/features/observations/queries";
import { storeObservationPhoto } from "@server/features/observations/service";
import type { Endpoint } from "@shared/schemas/endpoint";

import { openDispute, openReview } from "../factories/decisions";
import * as entities from "../factories/entities";
import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { DEFAULT_PICTURE } from "../fakes/FakeFiles";
import { createTestClient } from "../support/testClient";
import type { TestServer } from "../support/testServer";

/** Every kind of client, in the order in which the access test calls a route. */
export async function createCallers(server: TestServer, operator: TestOperator) {
  const otherOperator = await createTestOperator(server);
  return {
    anonymous: createTestClient(server.url),
    otherOperatorSupervisor: otherOperator.supervisor,
    otherOperatorAdministrator: otherOperator.administrator,
    otherOperatorApiKey: await otherOperator.createIngestClient(),
    otherOperatorChargesKey: await otherOperator.createIngestClient(["charges"]),
    otherZoneOfficer: await operator.createUser({ zoneIds: [operator.otherZone.id] }),
    officer: operator.officer,
    supervisor: operator.supervisor,
    apiKey: await operator.createIngestClient(),
    chargesKey: await operator.createIngestClient(["charges"]),
    administrator: operator.administrator,
  };
}
export type CallerName = keyof Awaited<ReturnType<typeof createCallers>>;

/** Inserts one record of each kind in the officer's zone, and returns their ids. */
export async function insertRecords(
  { photoStorage }: Pick<TestServer, "photoStorage">,
  operator: TestOperator,
) {
  const { db, zone, officer, administrator, violationCode } = operator;
  const [photoId, unsentPhotoId, apiKeyId] = [randomUUID(), randomUUID(), randomUUID()];
  const charge = await operator.insertCharge({ photoIds: [photoId, unsentPhotoId] });
  const permit = entities.buildPermit({ zoneIds: [zone.id] });
  const whitelistEntry = entities.buildWhitelistEntry({ zoneIds: [zone.id] });
  const payment = entities.buildPaymentSession({ zoneId: zone.id });
  const flag = entities.buildFlag({ zoneId: zone.id });
  const observation = { ...charge, id: randomUUID(), agentId: officer.id, plate: "OB53RVD" };

  await db.insert(schema.permits, permit);
  await db.insert(schema.whitelistEntries, whitelistEntry);
  await db.insert(schema.paymentSessions, payment);
  await db.insert(schema.flags, flag);
  await db.insert(schema.checks, {
    ...observation,
    id: randomUUID(),
    plate: charge.plate,
    verdict: "authorised",
    source: "scan",
    at: charge.issuedAt,
  });
  await db.insert(schema.observations, { ...observation, startedAt: charge.issuedAt });
  await db.insert(schema.sweepPins, {
    ...observation,
    id: randomUUID(),
    createdAt: charge.issuedAt,
  });
  await db.insert(schema.apiKeys, {
    id: apiKeyId,
    name: "Key",
    keyPrefix: "key",
    keyHash: apiKeyId,
    createdBy: administrator.id,
  });
  await storeChargePhoto({ db, photoStorage }, charge, {
    id: photoId,
    takenAt: charge.issuedAt,
    content: DEFAULT_PICTURE,
  });

  const observationPhoto = { id: randomUUID(), takenAt: charge.issuedAt, content: DEFAULT_PICTURE };
  await storeObservationPhoto(
    { db, photoStorage },
    await getObservation(db, observation.id),
    observationPhoto,
  );

  return {
    observationPhotoId: observationPhoto.id,
    suspensionId: await insertRow(
      db,
      schema.suspensions,
      entities.buildSuspension({ zoneIds: [zone.id], coversAllZones: false }),
    ),
    officerId: officer.id,
    zoneId: zone.id,
    violationCodeId: violationCode.id,
    chargeId: charge.id,
    photoId,
    unsentPhotoId,
    apiKeyId,
    permitId: permit.id,
    whitelistEntryId: whitelistEntry.id,
    paymentId: payment.id,
    flagId: flag.id,
    observationId: observation.id,
    emailId: await insertRow(db, schema.emails, {
      kind: "invitation",
      userId: officer.id,
      recipient: officer.email,
      subject: "Invitation",
      body: { paragraphs: [] },
      status: "failed",
    }),
    importId: await insertRow(db, schema.imports, {
      userId: administrator.id,
      entity: "permits",
      addedCount: 0,
    }),
    disputeId: await openDispute(db, charge.id, null, [photoId]),
    reviewId: await openReview(db, charge.id),
  };
}
export type RecordIds = Awaited<ReturnType<typeof insertRecords>>;

export async function createFixture(server: TestServer) {
  const operator = await createTestOperator(server);
  const callers = await createCallers(server, operator);
  return { operator, callers, ids: await insertRecords(server, operator) };
}

/** The returned function gives each write its own fixture. Reads share one. */
export function createFixtureFactory(server: TestServer) {
  const getReadFixture = once(() => createFixture(server));
  return ({ method }: Endpoint) => (method === "get" ? getReadFixture() : createFixture(server));
}
