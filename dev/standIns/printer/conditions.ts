export const PRINTER_CONDITIONS = [
  "ready",
  // Reported by the firmware.
  "lowBattery",
  "paperOut",
  "headOpen",
  "overheated",
  "paused",
  // Failures of the Bluetooth link.
  "off",
  "connectionTimeout",
  "disconnectsWhilePrinting",
  "bluetoothOff",
  "permissionDenied",
] as const;
export type PrinterCondition = (typeof PRINTER_CONDITIONS)[number];

export interface SimulatorOptions {
  getCondition: () => PrinterCondition;
  onTicketPrinted: (zpl: string) => void;
}
