import { whitelistEndpoints } from "@shared/schemas/console/authorisations";
import { importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

const CSV_WITH_UNKNOWN_DATE_COLUMN = "VRM,Zone,Reason,Bis\nAB12CDE,Market Square,Doctor,31.03.2027";

describe("importing whitelist entries", () => {
  it("completes a list of plates with fixed values", async () => {
    const { administrator, zone, defaultRegion } = await createTestOperator(server);
    const fixedValues = { zoneIds: zone.name, reason: "Council fleet" };

    await importContent(administrator, "whitelist", "VRM\nAB12CDE", { fixedValues });

    expect((await administrator.callEndpoint(whitelistEndpoints.list)).body.items).toMatchObject([
      {
        plate: "AB12CDE",
        region: defaultRegion,
        zoneIds: [zone.id],
        reason: "Council fleet",
        validTo: null,
      },
    ]);
  });

  it("refuses dates in a column that is not mapped", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", CSV_WITH_UNKNOWN_DATE_COLUMN);

    expect(Object.keys(response.error.fields)).toEqual(["columnMapping.validTo"]);
  });

  it("ignores dates when the mapping says that there is no end date", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", CSV_WITH_UNKNOWN_DATE_COLUMN, {
      columnMapping: { validTo: null },
    });

    expect(response.body.importedCount).toBe(1);
  });

  it("warns when the first plate was read as the header", async () => {
    const { administrator, zone } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", "AB12CDE\nXY99ZZZ", {
      columnMapping: { plate: "AB12CDE" },
      fixedValues: { zoneIds: zone.name, reason: "Council fleet" },
      dryRun: true,
    });

    expect(response.body.warnings).toEqual([expect.stringContaining("no header row")]);
  });
});
