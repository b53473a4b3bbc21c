import type { BleConnection, BleListeners, BleTransport } from "@/lib/printer/bleTransport";
import { type NearbyDevice, PrinterError } from "@/services/printer";

import { createSimulatedFirmware, type SimulatorOptions } from "./simulatedFirmware";

const DEVICE: NearbyDevice = { id: "AC:3F:A4:00:05:11", name: "Zebra ZQ511", isZebra: true };
const MTU = 185;
const REPLY_FRAGMENT_PATTERN = /[^]{1,20}/g;

/** A Bluetooth link with one simulated ZQ511 in range. */
export function createSimulatedTransport(options: SimulatorOptions): BleTransport {
  const { getCondition } = options;
  const processData = createSimulatedFirmware(options);

  function createConnection({ onData, onConnectionLost }: BleListeners): BleConnection {
    function writeChunk(chunk: string): Promise<void> {
      const isInterrupted = getCondition() === "disconnectsWhilePrinting" && chunk.includes("^FD");
      if (getCondition() === "off" || isInterrupted) {
        onConnectionLost();
        return Promise.reject(new PrinterError("unreachable"));
      }
      for (const fragment of processData(chunk).match(REPLY_FRAGMENT_PATTERN) ?? []) {
        onData(fragment);
      }
      return Promise.resolve();
    }

    return { mtu: MTU, writeChunk, closeConnection: () => Promise.resolve() };
  }

  return {
    requestPermission: () => Promise.resolve(),

    scanDevices: (onDevice, signal) =>
      new Promise((resolve) => {
        if (getCondition() !== "off") onDevice(DEVICE);
        if (signal.aborted) resolve();
        signal.addEventListener("abort", () => resolve());
      }),

    openConnection: (_deviceId, listeners) =>
      getCondition() === "off"
        ? Promise.reject(new PrinterError("unreachable"))
        : Promise.resolve(createConnection(listeners)),
  };
}
