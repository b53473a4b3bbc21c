import { whitelistEndpoints } from "@shared/schemas/console/authorisations";
import {
  exportChangesEndpoint,
  exportInvalidRowsEndpoint,
  MAX_IMPORT_BYTES,
  streamImportEndpoint,
  summariseFileEndpoint,
} from "@shared/schemas/console/imports";
import { buildImportForm, importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { buildWorkbook } from "@test/factories/workbook";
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

  it("refuse a file that has only a header", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "whitelist", "VRM,Zone,Reason\n");

    expect(response.error.fields.file).toContain("no rows");
  });

  it("list the sheets of a workbook whose first sheet is empty", async () => {
    const { administrator } = await createTestOperator(server);
    const body = buildImportForm(buildWorkbook({ Notes: [], Fleet: [["VRM"], ["AB12CDE"]] }));

    const response = await administrator.callEndpoint(summariseFileEndpoint, { params, body });

    expect(response.body).toMatchObject({ rowCount: 0, sheetNames: ["Notes", "Fleet"] });
  });

  it("import the valid rows when asked to skip the others", async () => {
    const { administrator } = await createTestOperator(server);
    const csv = `${CSV}\n7,Market Square,Doctor\nTotal: 2`;

    const response = await importContent(administrator, "whitelist", csv, {
      columnMapping,
      skipInvalidRows: true,
    });

    expect(response.body).toMatchObject({ addedCount: 1, skippedCount: 2, invalidCount: 2 });
  });

  it("export an invalid row with its error, and a formula as text", async () => {
    const { administrator } = await createTestOperator(server);
    const body = buildImportForm(`${CSV}\n7,Market Square,=1+1`, { columnMapping });

    const response = await administrator.callEndpoint(exportInvalidRowsEndpoint, { params, body });

    expect(response.body.trim().split("\n")).toEqual([
      "Row,Error,VRM,SITE,Purpose",
      "3,VRM “7”: Enter 2 to 10 letters or digits,7,Market Square,'=1+1",
    ]);
  });

  it("export each change with its old values", async () => {
    const {
      administrator,
      violationCode: { code, description },
    } = await createTestOperator(server);
    const body = buildImportForm(`Code;Description;Amount\n${code};${description};80`);

    const response = await administrator.callEndpoint(exportChangesEndpoint, {
      params: { entity: "violation-codes" },
      body,
    });

    expect(response.body).toMatch(/^Changed,Row 2,.*£80\.00,.*Amount: £70\.00/m);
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
