import { unionBy } from "es-toolkit";
import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import {
  PAPER_WIDTHS_MM,
  type PaperWidthMm,
  PrinterError,
  type PrinterFault,
  type PrinterStatus,
  type PrintOutcome,
} from "@/services/printer";
import type { Ticket } from "@shared/rules/ticket";

/** The key belongs to the phone, not to a user: the next shift uses the same printer. */
export const PRINTER_SETTINGS_KEY = "printerSettings";

const pairedPrinterSchema = z.object({ id: z.string(), name: z.string() });
export type PairedPrinter = z.infer<typeof pairedPrinterSchema>;

const settingsSchema = z.object({
  /** The printers that have connected before, most recently used first. */
  pairedPrinters: z.array(pairedPrinterSchema),
  paperWidthMm: z.literal(PAPER_WIDTHS_MM),
});
export type PrinterSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: PrinterSettings = { pairedPrinters: [], paperWidthMm: PAPER_WIDTHS_MM[0] };

export interface PrinterState extends PrinterSettings, PrinterStatus {
  selectedPrinter: PairedPrinter | null;
  connection: "disconnected" | "connecting" | "connected";
  isPrinting: boolean;
}

const DISCONNECTED_STATE = {
  connection: "disconnected",
  fault: null,
  batteryPercent: null,
  isBatteryLow: false,
} as const;

/** A printer fault never rejects an operation: it sets `fault` in the state. */
export interface PrinterStore extends StoreApi<PrinterState> {
  /** Selects `printer`, and remembers it once it has connected. */
  connectPrinter: (printer: PairedPrinter) => Promise<void>;
  /** Reconnects and reads the status, without a permission prompt. */
  refreshStatus: () => Promise<void>;
  forgetPrinter: (printerId: string) => Promise<void>;
  savePaperWidth: (paperWidthMm: PaperWidthMm) => Promise<void>;
  /** Reconnects first if necessary. `failed` means that nothing was sent. */
  printTicket: (ticket: Ticket) => Promise<PrintOutcome | "failed">;
}

export async function createPrinterStore({
  onClose,
  reportError,
  services,
}: Dependencies<"onClose" | "reportError" | "services">): Promise<PrinterStore> {
  const { printer: device, storage, appLifecycle } = services;
  const storedSettings = createStoredValue(storage, PRINTER_SETTINGS_KEY, settingsSchema);
  const settings = (await storedSettings.readValue()) ?? DEFAULT_SETTINGS;
  const store = createStore<PrinterState>(() => ({
    ...settings,
    ...DISCONNECTED_STATE,
    selectedPrinter: settings.pairedPrinters[0] ?? null,
    isPrinting: false,
  }));
  const limitOperations = pLimit(1);

  function saveSettings(changes: Partial<PrinterSettings>): Promise<void> {
    store.setState(changes);
    return storedSettings.writeValue(settingsSchema.parse(store.getState()));
  }

  function toFault(error: unknown): PrinterFault {
    if (error instanceof PrinterError) return error.fault;
    reportError(error);
    return "unreachable";
  }

  async function updateConnection(printer: PairedPrinter): Promise<void> {
    const { selectedPrinter, connection } = store.getState();
    if (connection !== "connected" || selectedPrinter?.id !== printer.id) {
      store.setState({ ...DISCONNECTED_STATE, selectedPrinter: printer, connection: "connecting" });
    }
    try {
      await device.connectPrinter(printer.id);
      store.setState({ ...(await device.getStatus()), connection: "connected" });
    } catch (error) {
      store.setState({ ...DISCONNECTED_STATE, fault: toFault(error) });
    }
  }

  async function connectPrinter(printer: PairedPrinter): Promise<void> {
    await device.requestPermission();
    await updateConnection(printer);
    const { connection, pairedPrinters } = store.getState();
    if (connection !== "connected" || pairedPrinters[0]?.id === printer.id) return;
    await saveSettings({ pairedPrinters: unionBy([printer], pairedPrinters, ({ id }) => id) });
  }

  async function refreshStatus(): Promise<void> {
    const { selectedPrinter } = store.getState();
    if (!selectedPrinter || limitOperations.activeCount > 0) return;
    await limitOperations(async () => {
      await updateConnection(selectedPrinter);
      // A printer that is turned off is an error only when the officer tries to use it.
      if (store.getState().fault === "unreachable") store.setState(DISCONNECTED_STATE);
    });
  }

  async function forgetPrinter(printerId: string): Promise<void> {
    const pairedPrinters = store.getState().pairedPrinters.filter(({ id }) => id !== printerId);
    await saveSettings({ pairedPrinters });
    if (store.getState().selectedPrinter?.id !== printerId) return;
    await device.disconnectPrinter();
    store.setState({ ...DISCONNECTED_STATE, selectedPrinter: pairedPrinters[0] ?? null });
  }

  async function printTicket(ticket: Ticket): Promise<PrintOutcome | "failed"> {
    const { selectedPrinter, paperWidthMm } = store.getState();
    if (!selectedPrinter) return "failed";
    await connectPrinter(selectedPrinter);
    if (store.getState().fault) return "failed";
    try {
      const outcome = await device.printTicket(ticket, paperWidthMm);
      // The paper or the connection can have ended meanwhile. The outcome does not wait for this.
      void limitOperations(updateConnection, selectedPrinter);
      return outcome;
    } catch (error) {
      store.setState({ fault: toFault(error) });
      return "failed";
    }
  }

  onClose(device.onConnectionLost(() => store.setState(DISCONNECTED_STATE)));
  onClose(appLifecycle.onForeground(() => void refreshStatus()));
  onClose(() => void device.disconnectPrinter());
  void refreshStatus();

  return {
    ...store,
    refreshStatus,
    connectPrinter: (printer) => limitOperations(connectPrinter, printer),
    forgetPrinter: (printerId) => limitOperations(forgetPrinter, printerId),
    savePaperWidth: (paperWidthMm) => saveSettings({ paperWidthMm }),
    printTicket: (ticket) => {
      store.setState({ isPrinting: true });
      return limitOperations(printTicket, ticket).finally(() =>
        store.setState({ isPrinting: false }),
      );
    },
  };
}
