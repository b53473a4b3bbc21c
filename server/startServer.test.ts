import { startSignInEndpoint } from "@shared/schemas/auth";
import { createTestOperator } from "@test/factories/testOperator";
import { startTestServer } from "@test/support/testServer";
import { connectTestSocket } from "@test/support/testSocket";

const ABNORMAL_CLOSURE_CODE = 1006;

describe("stopServer", () => {
  /** Stops a server while a request waits for its mailer, and returns that request's response. */
  async function stopServerDuringRequest() {
    const server = await startTestServer();
    const { officer } = await createTestOperator(server);
    let pendingStop;
    vi.spyOn(server.mailer, "sendEmail").mockImplementation(async () => {
      pendingStop = server.stopServer();
    });
    const response = await officer.callEndpoint(startSignInEndpoint, {
      body: { email: officer.email },
    });
    await pendingStop;
    return response;
  }

  it("completes a request in progress", async () => {
    expect((await stopServerDuringRequest()).status).toBe(204);
  });

  it("does not keep that request's connection alive", async () => {
    expect((await stopServerDuringRequest()).headers.connection).toBe("close");
  });

  it("closes an open WebSocket", async () => {
    const server = await startTestServer();
    const { officer } = await createTestOperator(server);
    const { closeCode } = await connectTestSocket(server, officer);

    await server.stopServer();

    expect(await closeCode).toBe(ABNORMAL_CLOSURE_CODE);
  });
});
