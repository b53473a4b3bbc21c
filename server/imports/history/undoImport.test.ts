import { permitEndpoints } from "@shared/schemas/console/authorisations";
import { previewUndoEndpoint, undoImportEndpoint } from "@shared/schemas/console/imports";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { importContent } from "@test/factories/console";
import { importPermits, listPermitLabels } from "@test/factories/permitImports";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

const FIRST_ROW = "AB12CDE,Market Square,Resident";
const SECOND_ROW = "XY99ZZZ,Market Square,Resident";
const REPLACEMENT_ROWS = ["AB12CDE,Station Road,Business", "NE11WWW,Market Square,Visitor"];

function undoImport(administrator, { body }) {
  return administrator.callEndpoint(undoImportEndpoint, { params: { id: body.importId } });
}

async function importAndReplace(administrator) {
  const original = await importPermits(administrator, [FIRST_ROW, SECOND_ROW]);
  const replacement = await importPermits(administrator, REPLACEMENT_ROWS, {
    replacesImportId: original.body.importId,
  });
  return { original, replacement };
}

async function listItems(administrator, { list }, search) {
  return (await administrator.callEndpoint(list, { query: { search } })).body.items;
}

function importZone(administrator, name, geometry) {
  return importContent(
    administrator,
    "zones",
    JSON.stringify({ type: "Feature", properties: { name }, geometry }),
  );
}

describe("undoing an import", () => {
  it("reverses each change of a replacement", async () => {
    const { administrator } = await createTestOperator(server);
    const { replacement } = await importAndReplace(administrator);

    await undoImport(administrator, replacement);

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Resident", "XY99ZZZ Resident"]);
  });

  it("archives the original's records once its replacement is undone", async () => {
    const { administrator } = await createTestOperator(server);
    const { original, replacement } = await importAndReplace(administrator);
    await undoImport(administrator, replacement);

    await undoImport(administrator, original);

    expect(await listPermitLabels(administrator)).toEqual([]);
  });

  it("returns 409 while a replacement is in use", async () => {
    const { administrator } = await createTestOperator(server);
    const { original } = await importAndReplace(administrator);

    const response = await undoImport(administrator, original);

    expect(response).toMatchObject({ status: 409, error: { code: "import_replaced" } });
  });

  it("keeps and names a record that was edited since", async () => {
    const { administrator } = await createTestOperator(server);
    const original = await importPermits(administrator, [FIRST_ROW, SECOND_ROW]);
    const [{ id }] = await listItems(administrator, permitEndpoints, "AB12CDE");
    await administrator.callEndpoint(permitEndpoints.update, {
      params: { id },
      body: { type: "Carer" },
    });

    const { body } = await undoImport(administrator, original);

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Carer"]);
    expect(body.listedRows.at(-1)).toMatchObject({
      outcome: "skipped",
      reason: "Edited since the import",
    });
  });

  it("keeps a record until the last import that lists it is undone", async () => {
    const { administrator } = await createTestOperator(server);
    const first = await importPermits(administrator, [FIRST_ROW]);
    const second = await importPermits(administrator, [FIRST_ROW, SECOND_ROW]);

    const results = [
      await undoImport(administrator, first),
      await undoImport(administrator, second),
    ];

    expect(results.map(({ body }) => body.archivedCount)).toEqual([0, 2]);
  });

  it("does not restore a record that was added again", async () => {
    const { administrator } = await createTestOperator(server);
    const { replacement } = await importAndReplace(administrator);
    await importPermits(administrator, [SECOND_ROW]);

    await undoImport(administrator, replacement);

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Resident", "XY99ZZZ Resident"]);
  });

  it("returns the first counts when it is repeated", async () => {
    const { administrator } = await createTestOperator(server);
    const original = await importPermits(administrator, [FIRST_ROW]);
    await undoImport(administrator, original);

    const response = await undoImport(administrator, original);

    expect(response.body).toMatchObject({ archivedCount: 1 });
  });

  it("changes nothing in a preview", async () => {
    const { administrator } = await createTestOperator(server);
    const { importId } = (await importPermits(administrator, [FIRST_ROW])).body;

    const { body } = await administrator.callEndpoint(previewUndoEndpoint, {
      params: { id: importId },
    });

    expect(body.archivedCount).toBe(1);
    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Resident"]);
  });

  it("gives a code its earlier values", async () => {
    const { administrator, violationCode } = await createTestOperator(server);
    const csv = `Code,Description,Amount,Observation\n${violationCode.code},Other,60,5`;
    const original = await importContent(administrator, "violation-codes", csv);

    await undoImport(administrator, original);

    expect(await listItems(administrator, violationCodeEndpoints)).toMatchObject([violationCode]);
  });

  it("gives a zone its earlier shape", async () => {
    const { administrator, zone, otherZone } = await createTestOperator(server);
    const original = await importZone(administrator, zone.name, otherZone.polygon);

    await undoImport(administrator, original);

    expect(await listItems(administrator, zoneEndpoints, zone.name)).toMatchObject([
      { polygon: zone.polygon },
    ]);
  });

  it("lets a later import restore the zone under its id", async () => {
    const { administrator, zone } = await createTestOperator(server);
    const original = await importZone(administrator, "Harbour", zone.polygon);
    const [{ id }] = await listItems(administrator, zoneEndpoints, "Harbour");
    await undoImport(administrator, original);

    await importZone(administrator, "Harbour", zone.polygon);

    expect(await listItems(administrator, zoneEndpoints, "Harbour")).toMatchObject([{ id }]);
  });
});
