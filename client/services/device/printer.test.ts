import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";

import { createSimulatedFirmware } from "@dev/standIns/printer/simulatedFirmware";

import { createDevicePrinter } from "./printer";

jest.mock("react-native-ble-plx", () => ({
  BleManager: jest.fn(),
  State: {
    Unknown: "Unknown",
    Resetting: "Resetting",
    Unauthorized: "Unauthorized",
    PoweredOn: "PoweredOn",
  },
}));

type MonitorListener = (error: Error | null, characteristic: { value: string } | null) => void;

/** As in the library, values are base64, and removing a monitor reports an error to it. */
function createDeviceMock() {
  const processData = createSimulatedFirmware({
    getCondition: () => "ready",
    onTicketPrinted: jest.fn(),
  });
  let notifyMonitor: MonitorListener;
  return {
    mtu: 23,
    discoverAllServicesAndCharacteristics: jest.fn().mockReturnThis(),
    cancelConnection: jest.fn(async () => undefined),
    onDisconnected: jest.fn((_listener: () => void) => ({ remove: jest.fn() })),
    monitorCharacteristicForService: (
      _service: string,
      _uuid: string,
      listener: MonitorListener,
    ) => {
      notifyMonitor = listener;
      return { remove: () => listener(new Error("Operation was cancelled"), null) };
    },
    writeCharacteristicWithResponseForService: async (
      _service: string,
      _uuid: string,
      value: string,
    ) => notifyMonitor(null, { value: btoa(processData(atob(value))) }),
  };
}

function setUpPrinter({ adapterStates = ["PoweredOn"], hasPermissions = true } = {}) {
  const device = createDeviceMock();
  const manager = {
    onStateChange: (listener: (state: string) => void) => {
      void Promise.resolve().then(() => adapterStates.forEach(listener));
      return { remove: jest.fn() };
    },
    connectToDevice: jest.fn(async () => device),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
  };
  jest
    .mocked(BleManager)
    .mockClear()
    .mockImplementation(() => manager as unknown as BleManager);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(hasPermissions);
  return { printer: createDevicePrinter(), manager, device };
}

describe("the device printer", () => {
  it("does not start Bluetooth before its first use", () => {
    setUpPrinter();

    expect(BleManager).not.toHaveBeenCalled();
  });

  it("reads the printer's status once the adapter has powered on", async () => {
    const { printer } = setUpPrinter({ adapterStates: ["Unknown", "PoweredOn"] });

    await printer.connectPrinter("printer-1");

    expect(await printer.getStatus()).toMatchObject({ fault: null, batteryPercent: 82 });
  });

  it.each([
    ["PoweredOff", "bluetoothOff"],
    ["Unauthorized", "permissionDenied"],
  ])("reports adapter state %s as fault %s", async (adapterState, fault) => {
    const { printer } = setUpPrinter({ adapterStates: [adapterState] });

    await expect(printer.connectPrinter("printer-1")).rejects.toMatchObject({ fault });
  });

  it("cancels a connection whose service discovery fails", async () => {
    const { printer, device } = setUpPrinter();
    device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error("GATT error 133"));

    await expect(printer.connectPrinter("printer-1")).rejects.toMatchObject({
      fault: "unreachable",
    });
    expect(device.cancelConnection).toHaveBeenCalled();
  });

  it("reports a lost connection once", async () => {
    const { printer, device } = setUpPrinter();
    const listener = jest.fn();
    printer.onConnectionLost(listener);
    await printer.connectPrinter("printer-1");

    device.onDisconnected.mock.lastCall?.[0]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("does not report a requested disconnection as a lost connection", async () => {
    const { printer } = setUpPrinter();
    const listener = jest.fn();
    printer.onConnectionLost(listener);
    await printer.connectPrinter("printer-1");

    await printer.disconnectPrinter();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("scanDevices", () => {
  async function scanAdvertisements(advertisements: object[]) {
    const { printer, manager } = setUpPrinter();
    const controller = new AbortController();
    const onDevice = jest.fn();
    manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
      for (const advertisement of advertisements) listener(null, advertisement);
      controller.abort();
    });
    await printer.scanDevices(onDevice, controller.signal);
    return { manager, devices: onDevice.mock.calls.flat() };
  }

  it("reports named devices, and recognises Zebra's advertised service", async () => {
    const { devices } = await scanAdvertisements([
      { id: "1", localName: "XXRAJ2101", serviceUUIDs: ["0000fe79-0000-1000-8000-00805f9b34fb"] },
      { id: "2", name: "Headphones", serviceUUIDs: null },
      { id: "3", name: null, serviceUUIDs: null },
    ]);

    expect(devices).toEqual([
      { id: "1", name: "XXRAJ2101", isZebra: true },
      { id: "2", name: "Headphones", isZebra: false },
    ]);
  });

  it("stops the scan when the signal aborts", async () => {
    const { manager } = await scanAdvertisements([]);

    expect(manager.stopDeviceScan).toHaveBeenCalled();
  });
});

if (Platform.OS === "android") {
  describe("Android's runtime permissions", () => {
    it.each([
      [30, ["ACCESS_FINE_LOCATION"]],
      [
        31,
        ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT", "ACCESS_FINE_LOCATION", "ACCESS_COARSE_LOCATION"],
      ],
    ])("at API level %i are %j", async (apiLevel, expectedNames) => {
      const { printer } = setUpPrinter({ hasPermissions: false });
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      const requestSpy = jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation();

      await printer.requestPermission();

      expect(requestSpy).toHaveBeenLastCalledWith(
        expectedNames.map((name) => `android.permission.${name}`),
      );
    });

    it("prevent connecting while they are denied", async () => {
      const { printer } = setUpPrinter({ hasPermissions: false });

      await expect(printer.connectPrinter("printer-1")).rejects.toMatchObject({
        fault: "permissionDenied",
      });
    });
  });
}
