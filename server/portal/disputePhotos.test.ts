import { randomBytes } from "node:crypto";

import { range } from "es-toolkit";

import { MAX_PHOTO_BYTES } from "@shared/schemas/chargePhotos";
import type { ChargeNotice } from "@shared/schemas/charges";
import { decideDisputeEndpoint } from "@shared/schemas/disputes";
import { buildDecision, openDispute, TEST_STATEMENT } from "@test/factories/decisions";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { DEFAULT_PICTURE } from "@test/fakes/FakeFiles";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient, type TestClient } from "@test/support/testClient";

import { DISPUTE_LIMIT } from "./rateLimits";
import { countRows } from "../db/rows";
import { photos } from "../db/schema";
import { listStatements } from "../features/cases/disputes/queries";
import { getChargePath } from "../features/operators/portalPaths";

const server = setUpTestServer();

let operator: TestOperator;
let charge: ChargeNotice;
let client: TestClient;

beforeEach(async () => {
  operator = await createTestOperator(server);
  charge = await operator.insertCharge();
  client = createTestClient(server.url);
});

/** Trailing bytes make each picture a different file. */
function buildPictures(pictureCount: number) {
  return range(pictureCount).map(() => Buffer.concat([DEFAULT_PICTURE, randomBytes(8)]));
}

function sendDispute(contents: Buffer[]) {
  const form = new FormData();
  form.append("statement", TEST_STATEMENT);
  form.append("email", "mo@motorist.test");
  for (const content of contents) form.append("photos", new Blob([content]), "photo.jpg");
  return client.http.post<string>(`${getChargePath(operator.slug, charge.id)}/dispute`, form);
}

it("stores three photos once when the form is sent twice", async () => {
  const pictures = buildPictures(3);
  await Promise.all([sendDispute(pictures), sendDispute(pictures)]);

  expect(await countRows(operator.db, photos)).toBe(3);
});

it("acknowledges a dispute once", async () => {
  await sendDispute([]);
  await sendDispute(buildPictures(1));

  expect(await listQueuedEmails(operator.db)).toMatchObject([{ kind: "acknowledgement" }]);
});

it.each([
  ["four photos", () => buildPictures(4), "3 photos in all"],
  ["a file that is not a photo", () => [Buffer.from("<svg/>")], "JPEG or PNG"],
  ["a photo above the size limit", () => [Buffer.alloc(MAX_PHOTO_BYTES + 1)], "under 10 MB"],
])("refuses %s, and keeps the statement", async (_name, buildContents, expectedMessage) => {
  const { status, data } = await sendDispute(buildContents());

  expect([status, data.includes(expectedMessage), data.includes(TEST_STATEMENT)]).toEqual([
    400,
    true,
    true,
  ]);
});

it("counts the photos of earlier statements", async () => {
  await sendDispute(buildPictures(2));

  expect((await sendDispute(buildPictures(2))).status).toBe(400);
});

it("keeps the statement when it refuses too many attempts", async () => {
  await Promise.all(range(DISPUTE_LIMIT.maxRequestCount).map(() => sendDispute([])));

  expect(await sendDispute(buildPictures(1))).toMatchObject({
    status: 429,
    data: expect.stringContaining(TEST_STATEMENT),
  });
});

it("stops a decision that has not seen the newest statement", async () => {
  const params = { id: await openDispute(operator.db, charge.id) };
  const [{ id: lastStatementId }] = await listStatements(operator.db, params.id);
  await sendDispute(buildPictures(1));
  const { error } = await operator.supervisor.callEndpoint(decideDisputeEndpoint, {
    params,
    body: { ...buildDecision("upheld"), lastStatementId },
  });

  expect(error.code).toBe("new_statement");
});
