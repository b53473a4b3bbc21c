import { parse } from "csv-parse/sync";

import { exportChargesEndpoint, getReportSummaryEndpoint } from "@shared/schemas/reports";
import { createTestOperator, type TestUser } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

/** Europe/London is one hour ahead of UTC on these days. */
const RANGE = { from: "2026-07-01", to: "2026-07-03" };
const issuedAt = "2026-07-02T12:00:00.000Z";

const server = setUpTestServer();

async function exportRows(supervisor: TestUser, filter = {}): Promise<Record<string, string>[]> {
  const { data } = await supervisor.http.get<string>(exportChargesEndpoint.path, {
    params: { ...RANGE, ...filter },
  });
  return parse(data, { columns: true });
}

async function getSummary(supervisor: TestUser) {
  return (await supervisor.callEndpoint(getReportSummaryEndpoint, { query: RANGE })).body;
}

describe.each([exportChargesEndpoint, getReportSummaryEndpoint])("GET $path", (endpoint) => {
  it.each([
    [200, "92 days", "2026-09-30"],
    [400, "93 days", "2026-10-01"],
    [400, "a reversed range", "2026-06-30"],
    [400, "a date that does not exist", "2026-07-32"],
  ])("returns %i for %s", async (expectedStatus, _description, to) => {
    const { supervisor } = await createTestOperator(server);

    const response = await supervisor.callEndpoint(endpoint, { query: { ...RANGE, to } });

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 403 to an officer", async () => {
    const { officer } = await createTestOperator(server);

    const response = await officer.callEndpoint(endpoint, { query: RANGE });

    expect(response.status).toBe(403);
  });
});

describe("the CSV", () => {
  it.each(["gzip", "identity"])(
    "is a byte order mark and a header when empty, with %s encoding",
    async (encoding) => {
      const { supervisor } = await createTestOperator(server);

      const { data } = await supervisor.http.get<Buffer>(exportChargesEndpoint.path, {
        params: RANGE,
        headers: { "Accept-Encoding": encoding },
        responseType: "arraybuffer",
      });

      expect(data.toString()).toMatch(/^\uFEFFReference,Issued at,.*,Charge ID,.*\n$/);
    },
  );

  it("has the charges of the range's local days, in order and in local time", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    for (const time of ["07-03T23:00:00", "07-03T22:59:59", "06-30T23:00:00", "06-30T22:59:59"]) {
      await insertCharge({ issuedAt: `2026-${time}Z` });
    }

    const rows = await exportRows(supervisor);

    expect(rows.map((row) => row["Issued at"])).toEqual([
      "2026-07-01 00:00:00",
      "2026-07-03 23:59:59",
    ]);
  });

  it("filters by zone and agent", async () => {
    const { supervisor, otherZone, insertCharge } = await createTestOperator(server);
    const filter = { zoneId: otherZone.id, agentId: supervisor.id };
    const { id } = await insertCharge({ issuedAt, ...filter });
    await insertCharge({ issuedAt, zoneId: filter.zoneId });
    await insertCharge({ issuedAt, agentId: filter.agentId });

    expect(await exportRows(supervisor, filter)).toMatchObject([{ "Charge ID": id }]);
  });

  it("omits another operator's charges", async () => {
    const { supervisor } = await createTestOperator(server);
    const otherOperator = await createTestOperator(server);
    await otherOperator.insertCharge({ issuedAt });

    expect(await exportRows(supervisor)).toEqual([]);
  });

  it.each([
    ["GBP", "70.50"],
    ["JPY", "7050"],
    ["KWD", "7.050"],
  ])("writes 7050 minor units of %s as %s", async (currency, expectedAmount) => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt, currency, amountMinor: 7050 });

    expect(await exportRows(supervisor)).toMatchObject([{ Amount: expectedAmount }]);
  });

  it("preserves accents, quotes, commas and line breaks", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    const notes = 'Citroën, by the "Café"\nsecond line';
    await insertCharge({ issuedAt, notes });

    expect(await exportRows(supervisor)).toMatchObject([{ Notes: notes }]);
  });

  it.each(["=", "+", "-", "@", "\t", "\r"])(
    "escapes user text that begins with %j",
    async (prefix) => {
      const { supervisor, insertCharge, createUser } = await createTestOperator(server);
      const text = `${prefix}A1`;
      const agent = await createUser({ name: text });
      const textFields = [
        "region",
        "make",
        "model",
        "violationCode",
        "zoneName",
        "notes",
        "overrideReason",
      ];
      await insertCharge({
        ...Object.fromEntries(textFields.map((field) => [field, text])),
        issuedAt,
        agentId: agent.id,
      });

      const cells = (await exportRows(supervisor)).flatMap((row) => Object.values(row));

      expect(cells.filter((cell) => cell.startsWith(text))).toEqual([]);
      expect(cells).toContain(`'${text}`);
    },
  );

  it.each([
    ["12E34", "'12E34"],
    ["0123", "'0123"],
    ["MAR10", "'MAR10"],
    ["1234", "1234"],
    ["AB12EFG", "AB12EFG"],
  ])("writes the plate %s as %s", async (plate, expectedCell) => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt, plate });

    expect(await exportRows(supervisor)).toMatchObject([{ Plate: expectedCell }]);
  });

  it("writes a violation code with its description, so that it stays text", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt, violationCode: "01", violationDescription: "No waiting" });

    expect(await exportRows(supervisor)).toMatchObject([{ Violation: "01 · No waiting" }]);
  });
});

describe("the summary", () => {
  it("counts charges by local day, including days without any", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt: "2026-07-01T23:30:00Z" });

    expect((await getSummary(supervisor)).days).toEqual([
      { day: "2026-07-01", chargeCount: 0 },
      { day: "2026-07-02", chargeCount: 1 },
      { day: "2026-07-03", chargeCount: 0 },
    ]);
  });

  it("counts a cancelled charge but not its amount", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt, amountMinor: 7000 });
    await insertCharge({ issuedAt, amountMinor: 5000, status: "cancelled" });

    expect(await getSummary(supervisor)).toMatchObject({
      chargeCount: 2,
      countsByStatus: { issued: 1, cancelled: 1 },
      amounts: [{ currency: "GBP", amountMinor: 7000 }],
    });
  });

  it("totals each currency separately", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge({ issuedAt, currency: "GBP" });
    await insertCharge({ issuedAt, currency: "EUR" });

    expect((await getSummary(supervisor)).amounts).toHaveLength(2);
  });

  it("lists the most frequent violation first", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    for (const violationCode of ["01", "05", "05"]) await insertCharge({ issuedAt, violationCode });

    expect((await getSummary(supervisor)).violations).toMatchObject([
      { violationCode: "05", chargeCount: 2 },
      { violationCode: "01", chargeCount: 1 },
    ]);
  });

  it("lists an edited violation code once, with its newest description", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    for (const day of ["2026-07-01", "2026-07-03", "2026-07-02"]) {
      await insertCharge({ issuedAt: `${day}T12:00:00Z`, violationDescription: day });
    }

    expect((await getSummary(supervisor)).violations).toMatchObject([
      { violationDescription: "2026-07-03", chargeCount: 3 },
    ]);
  });
});
