import { createZebraTicketPrinter } from "@/lib/printer/zebraTicketPrinter";
import type { TicketPrinter } from "@/services/printer";
import { systemClock } from "@/services/systemClock";

import type { SimulatorOptions } from "./conditions";
import { createSimulatedTransport } from "./simulatedTransport";

/** The app's real printer protocol, connected to a simulated ZQ511. */
export function createStandInPrinter(options: SimulatorOptions): TicketPrinter {
  return createZebraTicketPrinter(createSimulatedTransport(options), systemClock);
}
