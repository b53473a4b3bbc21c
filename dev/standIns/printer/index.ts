import { createZebraTicketPrinter } from "@/lib/printer/zebraTicketPrinter";
import type { TicketPrinter } from "@/services/printer";
import { systemClock } from "@/services/systemClock";

import type { SimulatorOptions } from "./simulatedFirmware";
import { createSimulatedTransport } from "./simulatedTransport";

export type { PrinterCondition } from "./simulatedFirmware";

/** The app's real printer protocol, connected to a simulated ZQ511. */
export function createStandInPrinter(options: SimulatorOptions): TicketPrinter {
  return createZebraTicketPrinter(createSimulatedTransport(options), systemClock);
}
