import { pairFakePrinter } from "@test/factories/printing";
import { FAKE_PRINTER } from "@test/fakes/FakeTicketPrinter";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

async function startWithConnectedPrinter() {
  const { services } = createFakeApiDevice();
  pairFakePrinter(services);
  const { printer } = await startTestSession(services);
  await waitUntil(() => expect(printer.getState().connection).toBe("connected"));
  return { services, printer };
}

describe("printerStore", () => {
  it("reconnects to the last used printer after a restart", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    await printer.connectPrinter({ id: "printer-2", name: "Spare" });

    await startTestSession(services);

    await waitUntil(() => expect(services.printer.connectedDeviceId).toBe("printer-2"));
  });

  it("does not remember a device that failed to connect", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    services.printer.connectionFault = "unreachable";

    await printer.connectPrinter({ id: "headphones", name: "Headphones" });

    expect(printer.getState().pairedPrinters).toMatchObject([{ id: FAKE_PRINTER.id }]);
  });

  it("becomes disconnected when the connection is lost", async () => {
    const { services, printer } = await startWithConnectedPrinter();

    await services.printer.dropConnection();

    expect(printer.getState().connection).toBe("disconnected");
  });

  it("reconnects on foregrounding without a permission prompt", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    await services.printer.dropConnection();

    await services.appLifecycle.enterForeground();

    await waitUntil(() => expect(printer.getState().connection).toBe("connected"));
    expect(services.printer.permissionRequestCount).toBe(0);
  });

  it("reconnects before a print", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    await services.printer.dropConnection();

    expect(await printer.printTicket([])).toBe("confirmed");
  });

  it("reports no fault when an automatic reconnection finds the printer off", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    services.printer.connectionFault = "unreachable";

    await printer.refreshStatus();

    expect(printer.getState()).toMatchObject({ connection: "disconnected", fault: null });
  });

  it("prints at the saved paper width after a restart", async () => {
    const { services, printer } = await startWithConnectedPrinter();
    await printer.savePaperWidth(104);

    await (await startTestSession(services)).printer.printTicket([]);

    expect(services.printer.printJobs).toMatchObject([{ paperWidthMm: 104 }]);
  });

  it("disconnects and deselects a printer that is forgotten", async () => {
    const { services, printer } = await startWithConnectedPrinter();

    await printer.forgetPrinter(FAKE_PRINTER.id);

    expect(services.printer.connectedDeviceId).toBeNull();
    expect(printer.getState()).toMatchObject({ selectedPrinter: null, pairedPrinters: [] });
  });
});
