import type { DeviceClock } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";

import type { BleTransport } from "./bleTransport";
import type { PrinterQuery } from "./printerQueries";

const ATT_HEADER_BYTES = 3;
const MAX_CHUNK_BYTES = 180;
const REPLY_TIMEOUT_MS = 4 * SECOND_MS;

/** Commands and queries over one connection. The caller runs one operation at a time. */
export interface PrinterChannel {
  deviceId: string;
  sendCommand: (command: string) => Promise<void>;
  /** Resolves to null if no complete reply arrives in time. */
  sendQuery: <Result>(query: PrinterQuery<Result>) => Promise<Result | null>;
  closeChannel: () => Promise<void>;
}

interface ChannelOptions {
  transport: BleTransport;
  deviceClock: DeviceClock;
  onConnectionLost: () => void;
}

export async function openPrinterChannel(
  deviceId: string,
  { transport, deviceClock, onConnectionLost }: ChannelOptions,
): Promise<PrinterChannel> {
  let receiveFragment: ((fragment: string) => void) | undefined;
  const connection = await transport.openConnection(deviceId, {
    onData: (fragment) => receiveFragment?.(fragment),
    onConnectionLost,
  });
  const chunkLength = Math.min(connection.mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES);

  async function sendCommand(command: string): Promise<void> {
    for (let offset = 0; offset < command.length; offset += chunkLength) {
      await connection.writeChunk(command.slice(offset, offset + chunkLength));
    }
  }

  async function sendQuery<Result>(query: PrinterQuery<Result>): Promise<Result | null> {
    let cancelTimeout: (() => void) | undefined;
    const result = new Promise<Result | null>((resolve) => {
      // Each query has its own buffer, because the rest of an earlier reply would corrupt it.
      let buffer = "";
      receiveFragment = (fragment) => {
        buffer += fragment;
        const match = query.replyPattern.exec(buffer);
        if (match) resolve(query.parseReply(match.slice(1)));
      };
      cancelTimeout = deviceClock.startTimer(() => resolve(null), REPLY_TIMEOUT_MS);
    });

    try {
      await sendCommand(query.command);
      return await result;
    } finally {
      cancelTimeout?.();
      receiveFragment = undefined;
    }
  }

  return { deviceId, sendCommand, sendQuery, closeChannel: connection.closeConnection };
}
