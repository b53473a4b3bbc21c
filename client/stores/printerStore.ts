import type { SessionCore } from "@/lib/session/sessionCore";

export type PrinterStore = object;

export function createPrinterStore(_core: SessionCore): Promise<PrinterStore> {
  return Promise.resolve({});
}
