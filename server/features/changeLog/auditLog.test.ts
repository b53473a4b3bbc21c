import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";
import { updateOperatorEndpoint } from "@shared/schemas/console/operator";
import { userEndpoints } from "@shared/schemas/console/users";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server, { discountPercent: 40, discountDays: 14 });
});

async function listEntriesAfterUpdate(endpoint, { id }: { id: string }, body: object) {
  await operator.administrator.callEndpoint(endpoint, { params: { id }, body });
  return (await operator.administrator.callEndpoint(listAuditEntriesEndpoint)).body.items;
}

describe("the change log", () => {
  it("stores the old and new value of a setting", async () => {
    const entries = await listEntriesAfterUpdate(updateOperatorEndpoint, operator, {
      discountPercent: 50,
    });

    expect(entries).toMatchObject([
      { oldValues: { discountPercent: 40 }, newValues: { discountPercent: 50 } },
    ]);
  });

  it("stores an amount with its currency", async () => {
    const [entry] = await listEntriesAfterUpdate(
      violationCodeEndpoints.update,
      operator.violationCode,
      { amountMinor: 750 },
    );

    expect(entry.newValues).toEqual({ amountMinor: "£7.50" });
  });

  it("stores a shape as its size and centre", async () => {
    const { polygon } = operator.otherZone;

    const [entry] = await listEntriesAfterUpdate(zoneEndpoints.update, operator.zone, { polygon });

    expect(entry.newValues).toEqual({ polygon: expect.stringMatching(/m² around 50\.7300°/) });
  });

  it("omits the fields that an administrator cannot edit", async () => {
    const email = `new.${operator.officer.email}`;

    const [entry] = await listEntriesAfterUpdate(userEndpoints.update, operator.officer, { email });

    expect(entry.changedFields).toEqual(["email"]);
  });

  it("has no entry for an update that changes nothing", async () => {
    expect(await listEntriesAfterUpdate(zoneEndpoints.update, operator.zone, {})).toEqual([]);
  });
});
