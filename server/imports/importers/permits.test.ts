import { isAuthorised } from "@shared/rules/authorisation";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { reviews } from "../../db/schema";

const server = setUpTestServer();

const CURRENT_PERMIT_ROW = "AB12 CDE,Market Square,Resident,2020-01-01,2999-12-31";
const AMBIGUOUS_PERMIT_ROW = "AB12CDE,Market Square,Resident,01/02/2027,01/02/2028";

function buildCsv(...rows) {
  return ["Plate,Zone,Type,Valid From,Valid To", ...rows].join("\n");
}

async function listPermits(administrator) {
  return (await administrator.callEndpoint(permitEndpoints.list)).body.items;
}

describe("importing permits", () => {
  it("authorises the vehicle at once", async () => {
    const { administrator, officer, zone } = await createTestOperator(server);

    await importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW));

    const { body } = await officer.callEndpoint(getVehicleEndpoint, {
      params: { plate: "AB12CDE" },
      query: { zoneId: zone.id },
    });
    expect(isAuthorised(body, zone.id, Date.now())).toBe(true);
  });

  it("opens a review of an earlier charge", async () => {
    const { administrator, db, insertCharge } = await createTestOperator(server);
    const { id } = await insertCharge({ plate: "AB12CDE" });

    await importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW));

    expect(await db.select({ chargeId: reviews.chargeId }, reviews)).toEqual([{ chargeId: id }]);
  });

  it("stores one permit when a file is imported twice at once", async () => {
    const { administrator } = await createTestOperator(server);

    await Promise.all(
      [1, 2].map(() => importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW))),
    );

    expect(await listPermits(administrator)).toHaveLength(1);
  });

  it("skips a row that the file repeats", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(
      administrator,
      "permits",
      buildCsv(CURRENT_PERMIT_ROW, CURRENT_PERMIT_ROW),
    );

    expect(response.body).toMatchObject({ importedCount: 1, unchangedCount: 1 });
  });

  it("names the row and column of an error, and imports nothing", async () => {
    const { administrator } = await createTestOperator(server);
    const csv = buildCsv(CURRENT_PERMIT_ROW, "XY99ZZZ,Harbour,Resident,2027-01-01,2027-12-31");

    const response = await importContent(administrator, "permits", csv);

    expect(response.error.fields).toEqual({
      "Row 3, column Zone": expect.stringContaining("No zone is named “Harbour”"),
    });
    expect(await listPermits(administrator)).toEqual([]);
  });

  it("accepts the year 9999 only as an end", async () => {
    const { administrator } = await createTestOperator(server, { timeZone: "America/New_York" });
    const csv = buildCsv("AB12CDE,Market Square,Resident,9999-01-01,9999-12-31");

    const response = await importContent(administrator, "permits", csv);

    expect(Object.keys(response.error.fields)).toEqual(["Row 2, column Valid From"]);
  });

  it("reads several zones from one cell", async () => {
    const { administrator, zone, otherZone } = await createTestOperator(server);
    const csv = buildCsv("AB12CDE,market square; Station Road,Resident,2027-01-01,2027-12-31");

    await importContent(administrator, "permits", csv);

    expect(await listPermits(administrator)).toMatchObject([{ zoneIds: [zone.id, otherZone.id] }]);
  });

  it("stores “All zones” as a choice", async () => {
    const { administrator } = await createTestOperator(server);

    await importContent(
      administrator,
      "permits",
      buildCsv(CURRENT_PERMIT_ROW.replace("Market Square", "All zones")),
    );

    expect(await listPermits(administrator)).toMatchObject([{ coversAllZones: true, zoneIds: [] }]);
  });

  it("asks for an ambiguous day and month order", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "permits", buildCsv(AMBIGUOUS_PERMIT_ROW));

    expect(response.error.fields.dateOrder).toContain("Row 2, column Valid From");
  });

  it("uses the given day and month order", async () => {
    const { administrator } = await createTestOperator(server);

    await importContent(administrator, "permits", buildCsv(AMBIGUOUS_PERMIT_ROW), {
      dateOrder: "month_first",
    });

    expect(await listPermits(administrator)).toMatchObject([
      { validFrom: "2027-01-02T00:00:00.000Z" },
    ]);
  });

  it("takes the order from a date that has only one reading", async () => {
    const { administrator } = await createTestOperator(server);

    await importContent(
      administrator,
      "permits",
      buildCsv("AB12CDE,Market Square,Resident,01/02/2027,12/31/2027"),
    );

    expect(await listPermits(administrator)).toMatchObject([
      { validFrom: "2027-01-02T00:00:00.000Z" },
    ]);
  });
});

describe("importing permits with doubtful values", () => {
  const UTC_MIDNIGHT_ROW =
    "AB12CDE,Market Square,Resident,2027/02/01 00:00:00+00,2027/05/31 00:00:00+00";

  it("asks whether UTC midnights are dates", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(administrator, "permits", buildCsv(UTC_MIDNIGHT_ROW));

    expect(Object.keys(response.error.fields)).toEqual(["utcMidnight"]);
  });

  it("covers whole local days when UTC midnights are dates", async () => {
    const { administrator } = await createTestOperator(server, { timeZone: "America/New_York" });

    await importContent(administrator, "permits", buildCsv(UTC_MIDNIGHT_ROW), {
      utcMidnight: "date",
    });

    expect(await listPermits(administrator)).toMatchObject([
      { validFrom: "2027-02-01T05:00:00.000Z", validTo: "2027-06-01T03:59:59.999Z" },
    ]);
  });

  it("asks when a two-digit year seems to come first", async () => {
    const { administrator } = await createTestOperator(server);
    const row = "AB12CDE,Market Square,Resident,27-01-05,27-12-10";

    const response = await importContent(administrator, "permits", buildCsv(row));

    expect(Object.keys(response.error.fields)).toEqual(["dateOrder"]);
  });

  it("asks about a mistyped year", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importContent(
      administrator,
      "permits",
      buildCsv(CURRENT_PERMIT_ROW.replace("2999", "2207")),
    );

    expect(response.error.fields.acceptImplausibleValues).toContain("AB12CDE (2207)");
  });
});

describe("importing permits with a number or a status", () => {
  function importRows(administrator, columnName, ...rows) {
    const csv = [`${columnName},Plate,Zone,Type,Valid From,Valid To`, ...rows].join("\n");
    return importContent(administrator, "permits", csv);
  }

  it("changes the permit that has the row's number", async () => {
    const { administrator } = await createTestOperator(server);
    await importRows(administrator, "Permit No.", `R-1,${CURRENT_PERMIT_ROW}`);

    await importRows(
      administrator,
      "Permit #",
      `R-1,${CURRENT_PERMIT_ROW.replace("AB12 CDE", "XY99ZZZ")}`,
    );

    expect(await listPermits(administrator)).toMatchObject([
      { number: "R-1", plate: "XY99ZZZ", version: 2 },
    ]);
  });

  it("keeps both vehicles that share a number", async () => {
    const { administrator } = await createTestOperator(server);
    const rows = ["AB12CDE", "XY99ZZZ"].map(
      (plate) => `R-1,${CURRENT_PERMIT_ROW.replace("AB12 CDE", plate)}`,
    );
    await importRows(administrator, "Permit number", ...rows);

    const response = await importRows(administrator, "Permit number", ...rows.toReversed());

    expect(response.body).toMatchObject({ importedCount: 0, unchangedCount: 2 });
  });

  it("gives a number to the same permit without one", async () => {
    const { administrator } = await createTestOperator(server);
    await importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW));

    await importRows(administrator, "Permit number", `R-1,${CURRENT_PERMIT_ROW}`);

    expect(await listPermits(administrator)).toMatchObject([{ number: "R-1" }]);
  });

  it.each(["Status", "State"])("skips a row whose %s is Void", async (columnName) => {
    const { administrator } = await createTestOperator(server);

    const response = await importRows(administrator, columnName, `Void,${CURRENT_PERMIT_ROW}`);

    expect(response.body).toMatchObject({ addedCount: 0, skippedCount: 1, invalidCount: 0 });
  });

  it("reads a State column of state codes as the region", async () => {
    const { administrator } = await createTestOperator(server);

    await importRows(administrator, "State", `NY,${CURRENT_PERMIT_ROW}`);

    expect(await listPermits(administrator)).toMatchObject([{ region: "NY" }]);
  });

  it("archives a permit whose row has become Void", async () => {
    const { administrator } = await createTestOperator(server);
    await importRows(administrator, "Status", `Active,${CURRENT_PERMIT_ROW}`);

    await importRows(administrator, "Status", `Void,${CURRENT_PERMIT_ROW}`);

    expect(await listPermits(administrator)).toEqual([]);
  });

  it("refuses an unknown status", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importRows(administrator, "Status", `On hold,${CURRENT_PERMIT_ROW}`);

    expect(Object.keys(response.error.fields)).toEqual(["Row 2, column Status"]);
  });
});

describe("previewing permits", () => {
  async function listWarnings(administrator, row) {
    const response = await importContent(administrator, "permits", buildCsv(row), { dryRun: true });
    return response.body.warnings;
  }

  it("warns that an earlier end does not shorten a stored permit", async () => {
    const { administrator } = await createTestOperator(server);
    await importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW));

    const warnings = await listWarnings(administrator, CURRENT_PERMIT_ROW.replace("2999", "2099"));

    expect(warnings).toEqual([expect.stringContaining("AB12CDE: you already have")]);
  });

  it("warns that a row repeats an archived permit", async () => {
    const { administrator } = await createTestOperator(server);
    await importContent(administrator, "permits", buildCsv(CURRENT_PERMIT_ROW));
    const [{ id }] = await listPermits(administrator);
    await administrator.callEndpoint(permitEndpoints.archive, { params: { id } });

    const warnings = await listWarnings(administrator, CURRENT_PERMIT_ROW);

    expect(warnings).toEqual([expect.stringContaining("AB12CDE: you archived")]);
  });

  it("warns that an end at midnight excludes its day", async () => {
    const { administrator } = await createTestOperator(server);

    const warnings = await listWarnings(administrator, `${CURRENT_PERMIT_ROW} 00:00:00`);

    expect(warnings).toEqual([expect.stringContaining("AB12CDE: the end time is 00:00")]);
  });

  it("does not warn about a period next to that of a stored permit", async () => {
    const { administrator } = await createTestOperator(server);
    await importContent(
      administrator,
      "permits",
      buildCsv(CURRENT_PERMIT_ROW.replace("2999", "2099")),
    );
    const row = "AB12CDE,Market Square,Resident,2100-01-01,2100-12-31";

    expect(await listWarnings(administrator, row)).toEqual([]);
  });
});
