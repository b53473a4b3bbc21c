import type { TicketPrinter } from "@/services/printer";

/** Data in both directions is a string with one byte in each character. */
export interface BleConnection {
  mtu: number;
  /** Resolves when the printer has acknowledged `chunk`. */
  writeChunk: (chunk: string) => Promise<void>;
  closeConnection: () => Promise<void>;
}

export interface BleListeners {
  /** Receives a reply in fragments. */
  onData: (fragment: string) => void;
  /** Not called after `closeConnection`. */
  onConnectionLost: () => void;
}

/** The link to a printer's parser service. Every operation rejects with `PrinterError`. */
export interface BleTransport extends Pick<TicketPrinter, "requestPermission" | "scanDevices"> {
  /** Resolves once `listeners` are subscribed. */
  openConnection: (deviceId: string, listeners: BleListeners) => Promise<BleConnection>;
}
