import { orderBy, unionBy } from "es-toolkit";
import { useEffect, useState } from "react";

import { useServices } from "@/context/RuntimeContext";
import { type NearbyDevice, PrinterError, type PrinterFault } from "@/services/printer";
import { SECOND_MS } from "@shared/rules/time";

const SCAN_DURATION_MS = 10 * SECOND_MS;

interface PrinterScan {
  /** Zebra printers first, then in the order of discovery. */
  devices: NearbyDevice[];
  isScanning: boolean;
  fault: PrinterFault | null;
}

/** Scans once, from when the component mounts. */
export function usePrinterScan(): PrinterScan {
  const { printer, deviceClock } = useServices();
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [isScanning, setIsScanning] = useState(true);
  const [fault, setFault] = useState<PrinterFault | null>(null);

  useEffect(() => {
    const controller = new AbortController();

    function addDevice(device: NearbyDevice): void {
      setDevices((previousDevices) => unionBy(previousDevices, [device], ({ id }) => id));
    }

    async function scanDevices(): Promise<void> {
      await printer.requestPermission();
      const cancelTimer = deviceClock.startTimer(() => controller.abort(), SCAN_DURATION_MS);
      await printer.scanDevices(addDevice, controller.signal).finally(cancelTimer);
    }

    scanDevices()
      .catch((error: unknown) =>
        setFault(error instanceof PrinterError ? error.fault : "unreachable"),
      )
      .finally(() => setIsScanning(false));
    return () => controller.abort();
  }, [printer, deviceClock]);

  return { devices: orderBy(devices, ["isZebra"], ["desc"]), isScanning, fault };
}
