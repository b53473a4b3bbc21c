import { delay } from "es-toolkit";

import type { BleConnection, BleListeners, BleTransport } from "@/lib/printer/bleTransport";
import { type NearbyDevice, PrinterError, type PrinterFault } from "@/services/printer";
import { SECOND_MS } from "@shared/rules/time";

import type { PrinterCondition, SimulatorOptions } from "./conditions";
import { createSimulatedFirmware } from "./simulatedFirmware";

const DEVICE: NearbyDevice = { id: "AC:3F:A4:00:05:11", name: "Zebra ZQ511", isZebra: true };
const MTU = 185;
const REPLY_FRAGMENT_PATTERN = /[^]{1,20}/g;
const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;

const LINK_FAULTS_BY_CONDITION: Partial<Record<PrinterCondition, PrinterFault>> = {
  off: "unreachable",
  connectionTimeout: "unreachable",
  bluetoothOff: "bluetoothOff",
  permissionDenied: "permissionDenied",
};

/** A Bluetooth link with one simulated ZQ511 in range. */
export function createSimulatedTransport(options: SimulatorOptions): BleTransport {
  const { getCondition } = options;
  const processData = createSimulatedFirmware(options);
  const getLinkFault = (): PrinterFault | undefined => LINK_FAULTS_BY_CONDITION[getCondition()];

  function createConnection({ onData, onConnectionLost }: BleListeners): BleConnection {
    function writeChunk(chunk: string): Promise<void> {
      const isInterrupted = getCondition() === "disconnectsWhilePrinting" && chunk.includes("^FD");
      if (getLinkFault() || isInterrupted) {
        onConnectionLost();
        return Promise.reject(new PrinterError(getLinkFault() ?? "unreachable"));
      }
      for (const fragment of processData(chunk).match(REPLY_FRAGMENT_PATTERN) ?? []) {
        onData(fragment);
      }
      return Promise.resolve();
    }

    return { mtu: MTU, writeChunk, closeConnection: () => Promise.resolve() };
  }

  async function scanDevices(
    onDevice: (device: NearbyDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const fault = getLinkFault();
    if (!fault) onDevice(DEVICE);
    else if (fault !== "unreachable") throw new PrinterError(fault);
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener("abort", resolve));
  }

  async function openConnection(
    _deviceId: string,
    listeners: BleListeners,
  ): Promise<BleConnection> {
    if (getCondition() === "connectionTimeout") await delay(CONNECTION_TIMEOUT_MS);
    const fault = getLinkFault();
    if (fault) throw new PrinterError(fault);
    return createConnection(listeners);
  }

  return { requestPermission: () => Promise.resolve(), scanDevices, openConnection };
}
