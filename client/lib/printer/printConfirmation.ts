import { PrinterError, type PrinterFault, type PrintOutcome } from "@/services/printer";
import type { DeviceClock } from "@/services/system";

import type { PrinterChannel } from "./printerChannel";
import { CANCEL_FORMATS_COMMAND, ERROR_STATUS_QUERY, HOST_STATUS_QUERY } from "./printerQueries";

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 30;
const FEED_MS_PER_DOT = 1;

function waitForDuration(deviceClock: DeviceClock, durationMs: number): Promise<void> {
  return new Promise((resolve) => deviceClock.startTimer(resolve, durationMs));
}

export async function readFault(channel: PrinterChannel): Promise<PrinterFault | null> {
  const errorStatus = await channel.sendQuery(ERROR_STATUS_QUERY);
  if (!errorStatus) throw new PrinterError("unreachable");
  return errorStatus.fault;
}

/** Resolves to false if the printer reports a fault, omits its `~HS` reply or stays busy. */
async function waitUntilIdle(channel: PrinterChannel, deviceClock: DeviceClock): Promise<boolean> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await readFault(channel)) return false;
    const hostStatus = await channel.sendQuery(HOST_STATUS_QUERY);
    if (!hostStatus) return false;
    if (hostStatus.isIdle) return true;
    await waitForDuration(deviceClock, POLL_INTERVAL_MS);
  }
  return false;
}

/** An acknowledged write proves only delivery, so this follows a sent ticket until it has fed. */
export async function confirmPrint(
  channel: PrinterChannel,
  deviceClock: DeviceClock,
  lengthDots: number,
): Promise<PrintOutcome> {
  if (await waitUntilIdle(channel, deviceClock)) {
    await waitForDuration(deviceClock, lengthDots * FEED_MS_PER_DOT);
    if (!(await readFault(channel))) return "confirmed";
  }
  // Otherwise loading paper would print the buffered ticket, and nothing would count it.
  await channel.sendCommand(CANCEL_FORMATS_COMMAND);
  return "unknown";
}
