import { once } from "es-toolkit";
import { BleManager, type Device, State } from "react-native-ble-plx";

import type { BleConnection, BleListeners } from "@/lib/printer/bleTransport";
import { createZebraTicketPrinter } from "@/lib/printer/zebraTicketPrinter";
import { type NearbyDevice, PrinterError, type TicketPrinter } from "@/services/printer";
import { systemClock } from "@/services/systemClock";
import { SECOND_MS } from "@shared/rules/time";

import { hasBluetoothPermissions, requestBluetoothPermissions } from "./printerPermissions";

const PARSER_SERVICE_UUID = "38eb4a80-c570-11e3-9507-0002a5d5c51b";
const REPLY_CHARACTERISTIC_UUID = "38eb4a81-c570-11e3-9507-0002a5d5c51b";
const WRITE_CHARACTERISTIC_UUID = "38eb4a82-c570-11e3-9507-0002a5d5c51b";
const ZEBRA_ADVERTISED_UUID = "0000fe79-0000-1000-8000-00805f9b34fb";
const CONNECTION_OPTIONS = { requestMTU: 185, timeout: 8 * SECOND_MS };

function throwUnreachableError(cause: unknown): never {
  throw new PrinterError("unreachable", { cause });
}

/** A new manager reports `Unknown` until the system has answered. */
function waitForAdapterState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function requireBluetooth(manager: BleManager): Promise<void> {
  if (!(await hasBluetoothPermissions())) throw new PrinterError("permissionDenied");
  const state = await waitForAdapterState(manager);
  if (state === State.Unauthorized) throw new PrinterError("permissionDenied");
  if (state !== State.PoweredOn) throw new PrinterError("bluetoothOff");
}

async function scanDevices(
  manager: BleManager,
  onDevice: (device: NearbyDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  await requireBluetooth(manager);
  if (signal.aborted) return;

  function reportDevice({ id, localName, name, serviceUUIDs }: Device): void {
    const deviceName = localName ?? name;
    const isZebra = serviceUUIDs?.includes(ZEBRA_ADVERTISED_UUID) ?? false;
    if (deviceName) onDevice({ id, name: deviceName, isZebra });
  }

  await new Promise((resolve, reject) => {
    signal.addEventListener("abort", resolve);
    // The printer does not advertise its parser service, so the scan has no service filter.
    manager
      .startDeviceScan(null, null, (error, device) => {
        if (error) reject(error);
        else if (device) reportDevice(device);
      })
      .catch(reject);
  })
    .finally(() => manager.stopDeviceScan())
    .catch(throwUnreachableError);
}

async function cancelConnection(device: Device): Promise<void> {
  // This rejects if the connection has already ended, which is the intended result.
  await Promise.allSettled([device.cancelConnection()]);
}

function subscribeToDevice(device: Device, listeners: BleListeners): BleConnection {
  let isOpen = true;
  const subscriptions = [
    device.onDisconnected(handleConnectionLoss),
    device.monitorCharacteristicForService(
      PARSER_SERVICE_UUID,
      REPLY_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) handleConnectionLoss();
        else if (characteristic?.value) listeners.onData(atob(characteristic.value));
      },
    ),
  ];

  function closeConnection(): Promise<void> {
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    return cancelConnection(device);
  }

  function handleConnectionLoss(): void {
    if (!isOpen) return;
    void closeConnection();
    listeners.onConnectionLost();
  }

  async function writeChunk(chunk: string): Promise<void> {
    await device
      .writeCharacteristicWithResponseForService(
        PARSER_SERVICE_UUID,
        WRITE_CHARACTERISTIC_UUID,
        btoa(chunk),
      )
      .catch(throwUnreachableError);
  }

  return { mtu: device.mtu, writeChunk, closeConnection };
}

async function openConnection(
  manager: BleManager,
  deviceId: string,
  listeners: BleListeners,
): Promise<BleConnection> {
  await requireBluetooth(manager);
  const device = await manager
    .connectToDevice(deviceId, CONNECTION_OPTIONS)
    .catch(throwUnreachableError);
  try {
    return subscribeToDevice(await device.discoverAllServicesAndCharacteristics(), listeners);
  } catch (error) {
    await cancelConnection(device);
    return throwUnreachableError(error);
  }
}

export function createDevicePrinter(): TicketPrinter {
  // Creating the manager shows the permission prompt on iOS, so that waits for the first use.
  const getManager = once(() => new BleManager());
  return createZebraTicketPrinter(
    {
      requestPermission: requestBluetoothPermissions,
      scanDevices: (onDevice, signal) => scanDevices(getManager(), onDevice, signal),
      openConnection: (deviceId, listeners) => openConnection(getManager(), deviceId, listeners),
    },
    systemClock,
  );
}
