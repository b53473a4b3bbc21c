import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { importContent } from "@test/factories/console";
import { createTestOperator } from "@test/factories/testOperator";
import { buildWorkbook } from "@test/factories/workbook";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

function importCodes(administrator, ...rows) {
  return importContent(
    administrator,
    "violation-codes",
    ["code;description;amount", ...rows].join("\n"),
  );
}

async function searchCodes(administrator, search) {
  return (await administrator.callEndpoint(violationCodeEndpoints.list, { query: { search } })).body
    .items;
}

describe("importing violation codes", () => {
  it("keeps codes as strings", async () => {
    const { administrator } = await createTestOperator(server);

    await importCodes(administrator, "01;Bus stop;70", "88.13B+;Bus lane;63");

    expect(await searchCodes(administrator, "Bus")).toMatchObject([
      { code: "01" },
      { code: "88.13B+" },
    ]);
  });

  it("changes only the file's fields of an existing code", async () => {
    const { administrator } = await createTestOperator(server);
    const body = { code: "01", description: "Bus stop", amountMinor: 7000, observationMinutes: 5 };
    const code = (await administrator.callEndpoint(violationCodeEndpoints.create, { body })).body;

    await importCodes(administrator, "01;Bus stop;80,50");

    expect(await searchCodes(administrator, "Bus")).toEqual([{ ...code, amountMinor: 8050 }]);
  });

  it("refuses two rows that disagree about one code", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importCodes(administrator, "01;Bus stop;70", "01;Bus stop;50");

    expect(Object.keys(response.error.fields)).toEqual(["Row 3, column code"]);
  });

  it("refuses a column of amounts in minor units", async () => {
    const { administrator } = await createTestOperator(server);
    const csv = "Code,Description,Amount (pence)\n01,Bus stop,7000";

    const response = await importContent(administrator, "violation-codes", csv);

    expect(Object.keys(response.error.fields)).toEqual(["columnMapping.amount"]);
  });

  it("reads the chosen sheet of a workbook", async () => {
    const { administrator } = await createTestOperator(server);
    const header = ["Code", "Description", "Amount"];
    const workbook = buildWorkbook({
      Old: [header, [14, "Bus stop", 60]],
      New: [header, [14, "Bus stop", 70.5]],
    });

    await importContent(administrator, "violation-codes", workbook, { sheetName: "New" });

    expect(await searchCodes(administrator, "Bus")).toMatchObject([
      { code: "14", amountMinor: 7050 },
    ]);
  });

  it("asks before an amount falls to a tenth", async () => {
    const { administrator } = await createTestOperator(server);
    await importCodes(administrator, "01;Bus stop;70");

    const response = await importCodes(administrator, "01;Bus stop;7");

    expect(response.error.fields.acceptImplausibleValues).toContain("Code 01 (£70.00 to £7.00)");
  });

  it("asks about an amount that is a hundred times the others", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importCodes(
      administrator,
      "81;Bus stop;70",
      "82;Bus lane;7000",
      "83;Bus gate;50",
    );

    expect(response.error.fields.acceptImplausibleValues).toContain("Code 82 (£7,000.00)");
  });

  it("saves an implausible amount once it is accepted", async () => {
    const { administrator } = await createTestOperator(server);
    await importCodes(administrator, "01;Bus stop;70");

    await importContent(
      administrator,
      "violation-codes",
      "code;description;amount\n01;Bus stop;7",
      { acceptImplausibleValues: true },
    );

    expect(await searchCodes(administrator, "Bus")).toMatchObject([{ amountMinor: 700 }]);
  });

  it("asks what 1.234 means", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await importCodes(administrator, "01;Bus stop;1.234");

    expect(response.error.fields.decimalSeparator).toContain("Row 2, column amount");
  });
});
