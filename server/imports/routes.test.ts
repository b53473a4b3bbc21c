import { whitelistEndpoints } from "@shared/schemas/console/authorisations";
import {
  MAX_IMPORT_BYTES,
  streamImportEndpoint,
  summariseFileEndpoint,
} from "@shared/schemas/console/imports";
import { buildImportForm, importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

const CSV = "VRM,SITE,Purpose\nAB12CDE,Market Square,Doctor";
const columnMapping = { reason: "Purpose" };
const params = { entity: "whitelist" };

describe("import routes", () => {
  it("suggest a mapping from the header", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await administrator.callEndpoint(summariseFileEndpoint, {
      params,
      body: buildImportForm(CSV),
    });

    expect(response.body.columnMapping).toMatchObject({
      plate: "VRM",
      zoneIds: "SITE",
      reason: null,
    });
  });

  it("name a required field that has no column", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", CSV);

    expect(Object.keys(response.error.fields)).toEqual(["columnMapping.reason"]);
  });

  it("warn about a column that is not used", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", CSV, {
      fixedValues: { reason: "Council fleet" },
    });

    expect(response.body.warnings).toEqual([expect.stringContaining("Purpose")]);
  });

  it("store nothing in a dry run", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", CSV, {
      columnMapping,
      dryRun: true,
    });

    expect(response.body.importedCount).toBe(1);
    expect((await administrator.callEndpoint(whitelistEndpoints.list)).body.items).toEqual([]);
  });

  it("stream progress before the result", async () => {
    const { administrator } = await createTestOperator(server);
    const body = buildImportForm(CSV, { columnMapping });

    const response = await administrator.callEndpoint(streamImportEndpoint, { params, body });

    expect(
      response.body
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { progress: { phase: "checking" } },
      { progress: { phase: "comparing" } },
      { progress: { phase: "saving" } },
      { result: { importedCount: 1 } },
    ]);
  });

  it("return 413 for a file over the size limit", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(
      administrator,
      "permits",
      Buffer.alloc(MAX_IMPORT_BYTES + 1),
    );

    expect(response.status).toBe(413);
  });
});
