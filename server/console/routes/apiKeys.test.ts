import { createApiKeyEndpoint, revokeApiKeyEndpoint } from "@shared/schemas/console/apiKeys";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { requireRow } from "../../db/requireRow";
import { apiKeys } from "../../db/schema";
import { findApiKeyPrincipal } from "../../features/accounts/principals";

const server = setUpTestServer();

async function createOperatorWithKey() {
  const operator = await createTestOperator(server);
  const body = { name: "Payment provider" };
  const apiKey = (await operator.administrator.callEndpoint(createApiKeyEndpoint, { body })).body;
  return { ...operator, apiKey };
}

describe("an API key", () => {
  it("authenticates as its operator", async () => {
    const { id, apiKey } = await createOperatorWithKey();

    expect(await findApiKeyPrincipal(server.database, apiKey.key)).toMatchObject({
      operatorId: id,
    });
  });

  it("is not stored as plain text", async () => {
    const { db, apiKey } = await createOperatorWithKey();

    expect(JSON.stringify(await requireRow(db, apiKeys, apiKey.id))).not.toContain(apiKey.key);
  });

  it("stops working when it is revoked", async () => {
    const { administrator, apiKey } = await createOperatorWithKey();

    await administrator.callEndpoint(revokeApiKeyEndpoint, { params: { id: apiKey.id } });

    expect(await findApiKeyPrincipal(server.database, apiKey.key)).toBeUndefined();
  });
});
