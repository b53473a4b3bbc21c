import { randomUUID } from "node:crypto";

import { permitEndpoints, whitelistEndpoints } from "@shared/schemas/console/authorisations";
import { listImportsEndpoint } from "@shared/schemas/console/imports";
import { buildPermitValues, importContent } from "@test/factories/console";
import { IMPORTED_PERIOD, importPermits, listPermitLabels } from "@test/factories/permitImports";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { permits } from "../../db/schema";

const server = setUpTestServer();

const FIRST_ROW = "AB12CDE,Market Square,Resident";
const SECOND_ROW = "XY99ZZZ,Market Square,Resident";
const CORRECTED_FIRST_ROW = "AB12CDE,Station Road,Business";

async function createImportedOperator() {
  const operator = await createTestOperator(server);
  const { administrator } = operator;
  const { importId } = (await importPermits(administrator, [FIRST_ROW, SECOND_ROW])).body;
  const replaceImport = (rows, options) =>
    importPermits(administrator, rows, { replacesImportId: importId, ...options });
  return { ...operator, importId, replaceImport };
}

describe("replacing an import", () => {
  it("makes a changed row a new version, and leaves an unchanged row's version", async () => {
    const { administrator, otherZone, replaceImport } = await createImportedOperator();

    await replaceImport([CORRECTED_FIRST_ROW, SECOND_ROW]);

    expect((await administrator.callEndpoint(permitEndpoints.list)).body.items).toMatchObject([
      { plate: "AB12CDE", version: 2, zoneIds: [otherZone.id] },
      { plate: "XY99ZZZ", version: 1 },
    ]);
  });

  it("archives a row that is gone", async () => {
    const { administrator, replaceImport } = await createImportedOperator();

    await replaceImport([FIRST_ROW]);

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Resident"]);
  });

  it("archives a row that an earlier replacement left unchanged", async () => {
    const { administrator, replaceImport } = await createImportedOperator();
    const { importId } = (await replaceImport([CORRECTED_FIRST_ROW, SECOND_ROW])).body;

    await importPermits(administrator, [CORRECTED_FIRST_ROW], { replacesImportId: importId });

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Business"]);
  });

  it("previews each outcome with old and new values", async () => {
    const { replaceImport } = await createImportedOperator();
    const rows = [CORRECTED_FIRST_ROW, "NE11WWW,Market Square,Visitor", "7,Market Square,Visitor"];

    const { body } = await replaceImport(rows, { dryRun: true, skipInvalidRows: true });

    expect(body.listedRows).toMatchObject([
      { outcome: "added", position: "Row 3", values: { plate: "NE11WWW" } },
      {
        outcome: "changed",
        values: { zoneIds: "Station Road" },
        previous: { values: { zoneIds: "Market Square" } },
      },
      { outcome: "archived", values: { plate: "XY99ZZZ" } },
      { outcome: "skipped", position: "Row 4", reason: expect.stringContaining("2 to 10") },
    ]);
  });

  it("keeps the permit of a row that is skipped as invalid", async () => {
    const { administrator, replaceImport } = await createImportedOperator();

    await replaceImport([FIRST_ROW, "XY99ZZZ,Markt Square,Resident"], { skipInvalidRows: true });

    expect(await listPermitLabels(administrator)).toContain("XY99ZZZ Resident");
  });

  it("keeps a permit that another import also lists", async () => {
    const { administrator, replaceImport } = await createImportedOperator();
    await importPermits(administrator, [SECOND_ROW, "NE11WWW,Market Square,Visitor"]);

    await replaceImport([FIRST_ROW]);

    expect(await listPermitLabels(administrator)).toEqual([
      "AB12CDE Resident",
      "NE11WWW Visitor",
      "XY99ZZZ Resident",
    ]);
  });

  it.each([
    ["a form", null],
    ["a feed", "provider-1"],
  ])("keeps a permit from %s that the replaced file repeated", async (_origin, externalId) => {
    const { administrator, db, zone } = await createTestOperator(server);
    await db.insert(permits, { ...buildPermitValues(zone, IMPORTED_PERIOD), externalId });
    const { importId } = (await importPermits(administrator, [FIRST_ROW, SECOND_ROW])).body;

    await importPermits(administrator, [CORRECTED_FIRST_ROW], { replacesImportId: importId });

    expect(await listPermitLabels(administrator)).toEqual(["AB12CDE Business", "AB12CDE Resident"]);
  });

  it("refuses to change a code that the replaced import did not list", async () => {
    const { administrator, violationCode } = await createTestOperator(server);
    const csv = "Code,Description,Amount\n77,Idling,40";
    const { importId } = (await importContent(administrator, "violation-codes", csv)).body;

    const response = await importContent(
      administrator,
      "violation-codes",
      `${csv}\n${violationCode.code},Other,60`,
      { replacesImportId: importId },
    );

    expect(response.error.fields["Row 3"]).toContain("not part of the import");
  });

  it("keeps the start of a whitelist entry that it corrects", async () => {
    const { administrator } = await createTestOperator(server);
    const listEntries = async () =>
      (await administrator.callEndpoint(whitelistEndpoints.list)).body.items;
    const csv = "Plate,Zone,Reason\nAB12CDE,Market Square,Doctor";
    const { importId } = (await importContent(administrator, "whitelist", csv)).body;
    const [{ id, validFrom }] = await listEntries();

    await importContent(administrator, "whitelist", csv.replace("Doctor", "Nurse"), {
      replacesImportId: importId,
    });

    expect(await listEntries()).toMatchObject([{ id, validFrom, reason: "Nurse" }]);
  });

  it("returns 409 when another file has already replaced it", async () => {
    const { replaceImport } = await createImportedOperator();
    await replaceImport([FIRST_ROW]);

    const response = await replaceImport([SECOND_ROW]);

    expect(response).toMatchObject({ status: 409, error: { code: "import_not_current" } });
  });

  it("returns 404 for another operator's import", async () => {
    const { importId } = await createImportedOperator();
    const { administrator } = await createTestOperator(server);

    const response = await importPermits(administrator, [FIRST_ROW], {
      replacesImportId: importId,
    });

    expect(response.status).toBe(404);
  });

  it("suggests the import that has the file's plates", async () => {
    const { administrator, importId } = await createImportedOperator();
    await importPermits(administrator, ["NE11WWW,Market Square,Visitor"]);

    const { body } = await importPermits(administrator, [CORRECTED_FIRST_ROW], { dryRun: true });

    expect(body.replaceableImports).toMatchObject([
      { id: importId, isSuggested: true, sharedCount: 1, recordCount: 2 },
      { isSuggested: false },
    ]);
  });
});

describe("repeating an import request", () => {
  it("applies two simultaneous replacements once", async () => {
    const { administrator, replaceImport } = await createImportedOperator();

    const responses = await Promise.all([1, 2].map(() => replaceImport([FIRST_ROW])));

    const { items } = (await administrator.callEndpoint(listImportsEndpoint)).body;
    expect(items).toMatchObject([{ status: "current" }, { status: "replaced" }]);
    expect(responses.map(({ body }) => body.importId)).toEqual([items[0].id, items[0].id]);
  });

  it("returns the first counts for the same id", async () => {
    const { administrator } = await createTestOperator(server);
    const id = randomUUID();
    await importPermits(administrator, [FIRST_ROW], { id });

    const response = await importPermits(administrator, [FIRST_ROW], { id });

    expect(response.body).toMatchObject({ importId: id, addedCount: 1 });
  });

  it("returns 409 for the same id with another file", async () => {
    const { administrator } = await createTestOperator(server);
    const id = randomUUID();
    await importPermits(administrator, [FIRST_ROW], { id });

    const response = await importPermits(administrator, [SECOND_ROW], { id });

    expect(response.error.code).toBe("id_conflict");
  });
});
