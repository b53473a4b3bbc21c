import { PrinterError } from "@/services/printer";
import { systemClock } from "@/services/systemClock";
import type { PrinterCondition } from "@dev/standIns/printer/conditions";
import { createSimulatedTransport } from "@dev/standIns/printer/simulatedTransport";
import { buildTicket } from "@shared/rules/ticket";
import { buildCharge, buildOperator } from "@test/factories/entities";

import type { BleTransport } from "./bleTransport";
import { buildTicketZpl } from "./ticketZpl";
import { createZebraTicketPrinter } from "./zebraTicketPrinter";

const ticket = buildTicket(buildCharge(), buildOperator());

vi.useFakeTimers();

async function runWithTimers<Result>(operation: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([operation, vi.runAllTimersAsync()]);
  return result;
}

/** Connects to the simulated ZQ511 through a link that a test can observe and disturb. */
async function connectSimulatedPrinter(mtu = 185) {
  const device = {
    condition: "ready" as PrinterCondition,
    chunks: [] as string[],
    printedTickets: [] as string[],
    onWrite: (_chunk: string): void => undefined,
    transformReply: (fragment: string): string => fragment,
  };
  const transport = createSimulatedTransport({
    getCondition: () => device.condition,
    onTicketPrinted: (zpl) => device.printedTickets.push(zpl),
  });
  const openConnection: BleTransport["openConnection"] = async (deviceId, listeners) => {
    const onData = (fragment: string) => listeners.onData(device.transformReply(fragment));
    const connection = await transport.openConnection(deviceId, { ...listeners, onData });
    const writeChunk = async (chunk: string) => {
      device.onWrite(chunk);
      device.chunks.push(chunk);
      await connection.writeChunk(chunk);
    };
    return { ...connection, mtu, writeChunk };
  };

  const printer = createZebraTicketPrinter({ ...transport, openConnection }, systemClock);
  await printer.connectPrinter("printer-1");
  return { printer, device, printTicket: () => runWithTimers(printer.printTicket(ticket, 72)) };
}

describe("connectPrinter", () => {
  it("switches a printer in line-print mode to ZPL", async () => {
    const { device } = await connectSimulatedPrinter();

    expect(device.chunks).toContain('! U1 setvar "device.languages" "zpl"\r\n');
  });

  it("cancels an interrupted ticket when its first query gets no reply", async () => {
    const { printer, device } = await connectSimulatedPrinter();
    await printer.disconnectPrinter();
    device.chunks = [];
    device.transformReply = (fragment) => (device.chunks.includes("~JA") ? fragment : "");

    await expect(runWithTimers(printer.connectPrinter("printer-1"))).resolves.toBeUndefined();
  });

  it.each([
    ["connectionTimeout", "unreachable"],
    ["bluetoothOff", "bluetoothOff"],
    ["permissionDenied", "permissionDenied"],
  ] as const)("rejects in condition %s", async (condition, expectedFault) => {
    const { printer, device } = await connectSimulatedPrinter();
    await printer.disconnectPrinter();
    device.condition = condition;

    await expect(runWithTimers(printer.connectPrinter("printer-1"))).rejects.toMatchObject({
      fault: expectedFault,
    });
  });
});

describe("getStatus", () => {
  it.each([
    ["ready", { fault: null, batteryPercent: 82, isBatteryLow: false }],
    ["paperOut", { fault: "paperOut" }],
    ["headOpen", { fault: "headOpen" }],
    ["overheated", { fault: "overheated" }],
    ["paused", { fault: "notReady" }],
    ["lowBattery", { fault: null, batteryPercent: 9, isBatteryLow: true }],
  ] as const)("reports condition %s", async (condition, expectedStatus) => {
    const { printer, device } = await connectSimulatedPrinter();
    device.condition = condition;

    expect(await printer.getStatus()).toMatchObject(expectedStatus);
  });

  it("rejects when the printer does not reply", async () => {
    const { printer, device } = await connectSimulatedPrinter();
    device.transformReply = () => "";

    await expect(runWithTimers(printer.getStatus())).rejects.toMatchObject({
      fault: "unreachable",
    });
  });
});

describe("printTicket", () => {
  it("confirms a ticket that the printer received whole and once", async () => {
    const { device, printTicket } = await connectSimulatedPrinter();

    expect(await printTicket()).toBe("confirmed");
    expect(device.printedTickets).toEqual([buildTicketZpl(ticket, 72).zpl]);
  });

  it.each([
    [23, 20],
    [517, 180],
  ])("limits chunks at an MTU of %i to %i bytes", async (mtu, expectedLength) => {
    const { device, printTicket } = await connectSimulatedPrinter(mtu);

    await printTicket();

    expect(Math.max(...device.chunks.map((chunk) => chunk.length))).toBe(expectedLength);
  });

  it.each([
    ["paperOut", "paperOut"],
    ["headOpen", "headOpen"],
    ["off", "unreachable"],
  ] as const)("sends no ticket in condition %s", async (condition, expectedFault) => {
    const { device, printTicket } = await connectSimulatedPrinter();
    device.condition = condition;

    await expect(printTicket()).rejects.toMatchObject({ fault: expectedFault });
    expect(device.chunks.join("")).not.toContain("^XA");
  });

  it("cancels the buffered ticket when the paper ends during the print", async () => {
    const { device, printTicket } = await connectSimulatedPrinter();
    device.onWrite = (chunk) => {
      if (chunk === "~HS") device.condition = "paperOut";
    };

    expect(await printTicket()).toBe("unknown");
    expect(device.chunks.at(-1)).toBe("~JA");
  });

  it("does not confirm a ticket that stays in the printer's buffer", async () => {
    const { device, printTicket } = await connectSimulatedPrinter();
    device.transformReply = (fragment) => fragment.replace("0364,000", "0364,001");

    expect(await printTicket()).toBe("unknown");
  });

  it("does not resend a ticket after a connection loss during sending", async () => {
    const { device, printTicket } = await connectSimulatedPrinter();
    device.condition = "disconnectsWhilePrinting";

    expect(await printTicket()).toBe("unknown");
    expect(device.chunks.filter((chunk) => chunk.startsWith("^XA"))).toHaveLength(1);
  });

  it("confirms by the odometer after a connection loss that follows sending", async () => {
    const { device, printTicket } = await connectSimulatedPrinter();
    device.onWrite = (chunk) => {
      if (chunk === "~HS") throw new PrinterError("unreachable");
    };

    expect(await printTicket()).toBe("confirmed");
  });
});
