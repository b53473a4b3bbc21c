import type { Ticket } from "@shared/rules/ticket";

import type { Unsubscribe } from "./system";

/** The printable widths of the ZQ511 and of the ZQ521. */
export const PAPER_WIDTHS_MM = [72, 104] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

/** A condition that prevents printing. */
export type PrinterFault =
  | "permissionDenied"
  | "bluetoothOff"
  | "unreachable"
  | "paperOut"
  | "headOpen"
  | "overheated"
  | "notReady";

export class PrinterError extends Error {
  constructor(
    readonly fault: PrinterFault,
    options?: ErrorOptions,
  ) {
    super(`The printer operation failed with fault ${fault}`, options);
  }
}

export interface NearbyDevice {
  /** The MAC address on Android, and a UUID on iOS. */
  id: string;
  name: string;
  /** Whether it advertises Zebra's service. A printer does not always do so. */
  isZebra: boolean;
}

export interface PrinterStatus {
  fault: PrinterFault | null;
  /** Null if the printer does not report it. */
  batteryPercent: number | null;
  isBatteryLow: boolean;
}

/** `unknown`: sending began, and the printer did not confirm a complete ticket. */
export type PrintOutcome = "confirmed" | "unknown";

/** Every operation rejects with `PrinterError`. */
export interface TicketPrinter {
  /** Shows the system's Bluetooth prompt if necessary. No other operation shows one on Android. */
  requestPermission: () => Promise<void>;
  /** Reports devices, possibly repeatedly, and resolves when `signal` aborts. */
  scanDevices: (onDevice: (device: NearbyDevice) => void, signal: AbortSignal) => Promise<void>;
  /** Does nothing if `deviceId` is already connected. */
  connectPrinter: (deviceId: string) => Promise<void>;
  disconnectPrinter: () => Promise<void>;
  /** The printer or the system ended the connection. */
  onConnectionLost: (listener: () => void) => Unsubscribe;
  getStatus: () => Promise<PrinterStatus>;
  /** Sends `ticket` at most once. A rejection means that none of it was sent. */
  printTicket: (ticket: Ticket, paperWidthMm: PaperWidthMm) => Promise<PrintOutcome>;
}
