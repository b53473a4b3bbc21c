import { randomUUID } from "node:crypto";

import { DAY_MS } from "@shared/rules/time";
import { createDiagnosticReportEndpoint } from "@shared/schemas/diagnostics";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { diagnosticReports } from "../../db/schema";

const server = setUpTestServer();

function buildReport(ageDays: number) {
  return {
    id: randomUUID(),
    platform: "android",
    appVersion: "1.0.0",
    errorName: "TypeError",
    stackFrames: [],
    receivedAt: getTimestampFromNow(-ageDays * DAY_MS),
  };
}

describe("POST /diagnostics", () => {
  it("keeps only the reports of the last 90 days", async () => {
    const { officer, db } = await createTestOperator(server);
    const [expiredReport, recentReport, newReport] = [91, 89, 0].map(buildReport);
    await db.insert(diagnosticReports, [expiredReport, recentReport]);

    await officer.callEndpoint(createDiagnosticReportEndpoint, { body: newReport });

    const rows = await db
      .select({ id: diagnosticReports.id }, diagnosticReports)
      .orderBy(diagnosticReports.receivedAt);
    expect(rows).toEqual([{ id: recentReport.id }, { id: newReport.id }]);
  });
});
