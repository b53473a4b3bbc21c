import pLimit from "p-limit";

import { createEmitter } from "@/lib/emitter";
import {
  type PaperWidthMm,
  PrinterError,
  type PrinterStatus,
  type PrintOutcome,
  type TicketPrinter,
} from "@/services/printer";
import type { DeviceClock } from "@/services/system";
import type { Ticket } from "@shared/rules/ticket";

import type { BleTransport } from "./bleTransport";
import { confirmPrint, readFault } from "./printConfirmation";
import { openPrinterChannel, type PrinterChannel } from "./printerChannel";
import {
  BATTERY_PERCENT_QUERY,
  CANCEL_FORMATS_COMMAND,
  LABEL_COUNT_QUERY,
  LOW_BATTERY_QUERY,
  SELECT_ZPL_COMMAND,
  ZPL_MODE_QUERY,
} from "./printerQueries";
import { buildTicketZpl } from "./ticketZpl";

/** A printer in line-print mode would print ZPL commands as text. */
async function selectZplMode(channel: PrinterChannel): Promise<void> {
  let isZplMode = await channel.sendQuery(ZPL_MODE_QUERY);
  if (isZplMode === null) {
    // After an interrupted ticket, the printer can read the query as part of that format.
    await channel.sendCommand(CANCEL_FORMATS_COMMAND);
    isZplMode = await channel.sendQuery(ZPL_MODE_QUERY);
  }
  if (isZplMode) return;

  await channel.sendCommand(SELECT_ZPL_COMMAND);
  if (!(await channel.sendQuery(ZPL_MODE_QUERY))) throw new PrinterError("notReady");
}

async function readStatus(channel: PrinterChannel): Promise<PrinterStatus> {
  return {
    fault: await readFault(channel),
    batteryPercent: await channel.sendQuery(BATTERY_PERCENT_QUERY),
    isBatteryLow: (await channel.sendQuery(LOW_BATTERY_QUERY)) ?? false,
  };
}

/** The protocol of the Zebra ZQ511, which docs/printer.md describes. */
export function createZebraTicketPrinter(
  transport: BleTransport,
  deviceClock: DeviceClock,
): TicketPrinter {
  const limitOperations = pLimit(1);
  const connectionLossEmitter = createEmitter();
  let openChannel: PrinterChannel | null = null;

  function onConnectionLost(): void {
    openChannel = null;
    void connectionLossEmitter.emitEvent();
  }

  async function disconnectPrinter(): Promise<void> {
    const channel = openChannel;
    openChannel = null;
    await channel?.closeChannel();
  }

  /** Disconnects if `operation` fails, so that the next attempt starts on a new connection. */
  async function runOnChannel<Result>(
    operation: (channel: PrinterChannel) => Promise<Result>,
  ): Promise<Result> {
    if (!openChannel) throw new PrinterError("unreachable");
    try {
      return await operation(openChannel);
    } catch (error) {
      await disconnectPrinter();
      throw error;
    }
  }

  async function connectPrinter(deviceId: string): Promise<void> {
    if (openChannel?.deviceId === deviceId) return;
    await disconnectPrinter();
    openChannel = await openPrinterChannel(deviceId, { transport, deviceClock, onConnectionLost });
    await runOnChannel(selectZplMode);
  }

  async function confirmByOdometer(
    deviceId: string,
    initialLabelCount: number | null,
  ): Promise<PrintOutcome> {
    await connectPrinter(deviceId);
    return runOnChannel(async (channel) => {
      const labelCount = await channel.sendQuery(LABEL_COUNT_QUERY);
      const hasAdvanced = initialLabelCount !== null && labelCount === initialLabelCount + 1;
      return hasAdvanced && !(await readFault(channel)) ? "confirmed" : "unknown";
    });
  }

  async function printTicket(ticket: Ticket, paperWidthMm: PaperWidthMm): Promise<PrintOutcome> {
    const { zpl, lengthDots } = buildTicketZpl(ticket, paperWidthMm);
    const { deviceId, fault, labelCount } = await runOnChannel(async (channel) => {
      // An interrupted ticket can still be in the printer's buffer.
      await channel.sendCommand(CANCEL_FORMATS_COMMAND);
      return {
        deviceId: channel.deviceId,
        fault: await readFault(channel),
        labelCount: await channel.sendQuery(LABEL_COUNT_QUERY),
      };
    });
    if (fault) throw new PrinterError(fault);

    try {
      return await runOnChannel(async (channel) => {
        await channel.sendCommand(zpl);
        return confirmPrint(channel, deviceClock, lengthDots);
      });
    } catch {
      return confirmByOdometer(deviceId, labelCount).catch(() => "unknown");
    }
  }

  return {
    requestPermission: transport.requestPermission,
    scanDevices: transport.scanDevices,
    onConnectionLost: connectionLossEmitter.addListener,
    connectPrinter: (deviceId) => limitOperations(connectPrinter, deviceId),
    disconnectPrinter: () => limitOperations(disconnectPrinter),
    getStatus: () => limitOperations(() => runOnChannel(readStatus)),
    printTicket: (ticket, paperWidthMm) => limitOperations(printTicket, ticket, paperWidthMm),
  };
}
