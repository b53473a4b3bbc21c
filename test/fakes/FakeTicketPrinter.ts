import { createEmitter } from "@/lib/emitter";
import {
  type NearbyDevice,
  type PaperWidthMm,
  PrinterError,
  type PrinterFault,
  type PrinterStatus,
  type PrintOutcome,
  type TicketPrinter,
} from "@/services/printer";
import type { Ticket } from "@shared/rules/ticket";

export const FAKE_PRINTER: NearbyDevice = { id: "printer-1", name: "Zebra ZQ511", isZebra: true };

/** A printer whose states a test sets directly. It starts in range and ready. */
export class FakeTicketPrinter implements TicketPrinter {
  nearbyDevices = [FAKE_PRINTER];
  /** Makes connecting fail. `unreachable` is a printer that is turned off. */
  connectionFault: PrinterFault | null = null;
  readonly status: PrinterStatus = { fault: null, batteryPercent: 82, isBatteryLow: false };
  /** A promise keeps a print in progress until it resolves. */
  printOutcome: PrintOutcome | Promise<PrintOutcome> = "confirmed";

  connectedDeviceId: string | null = null;
  permissionRequestCount = 0;
  readonly printJobs: { ticket: Ticket; paperWidthMm: PaperWidthMm }[] = [];
  private readonly connectionLossEmitter = createEmitter();

  onConnectionLost = this.connectionLossEmitter.addListener;

  requestPermission = async (): Promise<void> => {
    this.permissionRequestCount++;
  };

  scanDevices = async (onDevice: (device: NearbyDevice) => void): Promise<void> => {
    if (this.connectionFault === "unreachable") return;
    if (this.connectionFault) throw new PrinterError(this.connectionFault);
    for (const device of this.nearbyDevices) onDevice(device);
  };

  connectPrinter = async (deviceId: string): Promise<void> => {
    if (this.connectionFault) throw new PrinterError(this.connectionFault);
    this.connectedDeviceId = deviceId;
  };

  disconnectPrinter = async (): Promise<void> => {
    this.connectedDeviceId = null;
  };

  getStatus = async (): Promise<PrinterStatus> => {
    if (this.connectedDeviceId === null) throw new PrinterError("unreachable");
    return { ...this.status };
  };

  printTicket = async (ticket: Ticket, paperWidthMm: PaperWidthMm): Promise<PrintOutcome> => {
    const { fault } = await this.getStatus();
    if (fault) throw new PrinterError(fault);
    this.printJobs.push({ ticket, paperWidthMm });
    return this.printOutcome;
  };

  dropConnection(): Promise<void> {
    this.connectedDeviceId = null;
    return this.connectionLossEmitter.emitEvent();
  }
}
