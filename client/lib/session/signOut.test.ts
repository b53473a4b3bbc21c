import { printCharge } from "@/lib/printer/printJobs";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { buildCharge } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { pairFakePrinter } from "@test/factories/printing";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession, startTestRuntime } from "@test/support/testRuntime";

import { endShiftAndSignOut } from "./signOut";

describe("endShiftAndSignOut", () => {
  it("does not offer to delete unsynced work once the token has been refused", async () => {
    const { api, services } = createFakeApiDevice();
    const runtime = await startTestRuntime(services);
    const session = getSession(runtime);
    api.setFault(createChargeEndpoint, { type: "unreachable" });
    await issueTestCharge(session);
    api.setFault(createChargeEndpoint, {
      type: "errorResponse",
      status: 401,
      code: "unauthenticated",
    });

    await endShiftAndSignOut(session, runtime.auth);

    expect(services.dialogs.requests).toEqual([]);
  });

  it("keeps the user signed in while a ticket is printing", async () => {
    const { services } = createFakeApiDevice();
    pairFakePrinter(services);
    services.printer.printOutcome = new Promise(() => {});
    const runtime = await startTestRuntime(services);
    void printCharge(getSession(runtime), buildCharge());

    await endShiftAndSignOut(getSession(runtime), runtime.auth);

    expect(runtime.auth.getState().status).toBe("signedIn");
  });
});
