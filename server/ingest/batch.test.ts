import { range } from "es-toolkit";

import { listPaymentSessionsEndpoint } from "@shared/schemas/cachedLists";
import {
  listApiKeysEndpoint,
  listRejectedItemsEndpoint,
  MAX_REJECTED_ITEM_COUNT,
} from "@shared/schemas/console/apiKeys";
import {
  ingestFlagsEndpoint,
  ingestPaymentSessionsEndpoint,
  MAX_BATCH_SIZE,
} from "@shared/schemas/ingest";
import { buildPaymentSession, TEST_PLATE } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import type { TestClient } from "@test/support/testClient";

const INVALID_PLATE = "???";

const server = setUpTestServer();

let operator: TestOperator;
let provider: TestClient;
beforeEach(async () => {
  operator = await createTestOperator(server);
  provider = await operator.createIngestClient();
});

function buildItem(externalId: string, plate = TEST_PLATE) {
  return { ...buildPaymentSession({ zoneId: operator.zone.id, plate }), externalId };
}

function sendItems(items: unknown[]) {
  return provider.callEndpoint(ingestPaymentSessionsEndpoint, { body: { items } });
}

describe("a batch with an invalid item", () => {
  it("delivers its valid items to officers", async () => {
    await sendItems([buildItem("pay-1", INVALID_PLATE), buildItem("pay-2")]);

    const response = await operator.officer.callEndpoint(listPaymentSessionsEndpoint);

    expect(response.body.items).toMatchObject([{ plate: TEST_PLATE }]);
  });

  it("returns 400 with the number of stored items", async () => {
    const response = await sendItems([buildItem("pay-1"), null]);

    expect(response).toMatchObject({
      status: 400,
      error: { storedCount: 1, fields: { "items.1": expect.any(String) } },
    });
  });

  it("names every invalid item", async () => {
    const response = await sendItems(
      range(MAX_BATCH_SIZE).map((index) => buildItem(`pay-${index}`, INVALID_PLATE)),
    );

    expect(Object.keys(response.error.fields)).toHaveLength(MAX_BATCH_SIZE);
  });

  it("stores only the corrected item when it is sent again", async () => {
    const validItem = buildItem("pay-1");
    await sendItems([validItem, buildItem("pay-2", INVALID_PLATE)]);

    const response = await sendItems([validItem, buildItem("pay-2")]);

    expect(response.body).toEqual({ createdCount: 1, updatedCount: 0, unchangedCount: 1 });
  });

  it("returns 409 when the item is a changed flag", async () => {
    const flag = {
      externalId: "flag-1",
      plate: TEST_PLATE,
      zoneId: operator.zone.id,
      reason: "Overstay",
    };
    await provider.callEndpoint(ingestFlagsEndpoint, { body: { items: [flag] } });
    const items = [
      { ...flag, reason: "Obstruction" },
      { ...flag, externalId: "flag-2" },
    ];

    const response = await provider.callEndpoint(ingestFlagsEndpoint, { body: { items } });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict", storedCount: 1 } });
  });
});

describe("an API key in the console", () => {
  async function getApiKey() {
    return (await operator.administrator.callEndpoint(listApiKeysEndpoint)).body.items[0];
  }

  async function listRejectedItems() {
    const params = { id: (await getApiKey()).id };
    return (await operator.administrator.callEndpoint(listRejectedItemsEndpoint, { params })).body
      .items;
  }

  it("has its last delivery", async () => {
    await sendItems([buildItem("pay-1"), buildItem("pay-2"), buildItem("pay-3", INVALID_PLATE)]);

    expect((await getApiKey()).lastDelivery).toMatchObject({
      entity: "payment_session",
      storedCount: 2,
      rejectedCount: 1,
    });
  });

  it("lists a rejected item once after a retry", async () => {
    await sendItems([buildItem("pay-1", INVALID_PLATE)]);
    await sendItems([buildItem("pay-1", INVALID_PLATE)]);

    expect(await listRejectedItems()).toMatchObject([
      { externalId: "pay-1", plate: INVALID_PLATE, field: "plate" },
    ]);
  });

  it("lists a rejected item whose externalId cannot be stored", async () => {
    await sendItems([buildItem("pay-\0")]);

    expect(await listRejectedItems()).toMatchObject([{ externalId: null, field: "externalId" }]);
  });

  it("keeps a bounded number of rejected items", async () => {
    await sendItems([null]);
    await sendItems(range(MAX_REJECTED_ITEM_COUNT).map(() => null));

    expect((await getApiKey()).rejectedItemCount).toBe(MAX_REJECTED_ITEM_COUNT);
  });
});
