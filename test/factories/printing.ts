import { PRINTER_SETTINGS_KEY, type PrinterSettings } from "@/lib/printer/printerStore";
import { serializeValue } from "@/lib/storage/storedValue";

import type { FakeServices } from "../fakes/fakeServices";
import { FAKE_PRINTER } from "../fakes/FakeTicketPrinter";

/** Stores the fake printer as paired. Call it before the app starts. */
export function pairFakePrinter(services: FakeServices): void {
  const settings: PrinterSettings = { pairedPrinters: [FAKE_PRINTER], paperWidthMm: 72 };
  services.storage.values.set(PRINTER_SETTINGS_KEY, serializeValue(settings));
}
