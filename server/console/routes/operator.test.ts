import { updateOperatorEndpoint } from "@shared/schemas/console/operator";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

describe("PATCH /admin/api/operator", () => {
  it("returns to the built-in portal when portalUrl is null", async () => {
    const { administrator } = await createTestOperator(server, {
      portalUrl: "https://portal.test",
    });

    const { body } = await administrator.callEndpoint(updateOperatorEndpoint, {
      body: { portalUrl: null },
    });

    expect(body.portalUrl).toBe(body.defaultPortalUrl);
  });

  it.each([
    ["paymentUrl", { paymentUrl: "javascript:alert(1)" }],
    ["portalUrl", { portalUrl: "ftp://portal.test" }],
    ["timeZone", { timeZone: "Europe/Atlantis" }],
    ["discountDays", { discountPercent: 40, discountDays: null }],
  ])("names %s when it refuses %j", async (field, body) => {
    const { administrator } = await createTestOperator(server);

    const response = await administrator.callEndpoint(updateOperatorEndpoint, { body });

    expect(Object.keys(response.error.fields)).toEqual([field]);
  });

  it("refuses another currency while violation codes exist", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await administrator.callEndpoint(updateOperatorEndpoint, {
      body: { currency: "JPY" },
    });

    expect(response.error.fields.currency).toContain("Archive all violation codes");
  });
});
