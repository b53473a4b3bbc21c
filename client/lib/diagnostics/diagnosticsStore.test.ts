import { getTableColumns } from "drizzle-orm";

import { diagnosticReports } from "@server/db/schema";
import { TEST_PLATE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

const server = setUpTestServer();

async function startPhone() {
  vi.spyOn(console, "warn").mockReturnValue();
  const operator = await createTestOperator(server);
  const session = await startTestSession(createRealApiDevice(server, operator, operator.officer));
  const listReports = () =>
    operator.db.select(getTableColumns(diagnosticReports), diagnosticReports);
  return { session, listReports };
}

describe("diagnostics", () => {
  it("sends nothing by default", async () => {
    const { session } = await startPhone();
    const requestSpy = vi.spyOn(session.api, "callEndpoint");

    session.reportError(new TypeError("Failed"));

    expect(requestSpy).not.toHaveBeenCalled();
  });

  it("sends an error's name and stack frames, but not its message, after opting in", async () => {
    const { session, listReports } = await startPhone();
    await session.diagnostics.setEnabled(true);

    session.reportError(new TypeError(`Cannot check ${TEST_PLATE}`));

    await waitUntil(async () => expect(await listReports()).toHaveLength(1));
    const [report] = await listReports();
    expect(report).toMatchObject({
      errorName: "TypeError",
      stackFrames: expect.arrayContaining([expect.stringMatching(/ \d+:\d+$/)]),
    });
    expect(JSON.stringify(report)).not.toContain(TEST_PLATE);
  });
});
