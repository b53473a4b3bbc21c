import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import type { ConfirmationRequest } from "@/services/system";
import { isPrintable } from "@shared/rules/chargeState";
import { buildTestTicket, buildTicket } from "@shared/rules/ticket";
import type { Charge } from "@shared/schemas/charges";

import type { PrinterStore } from "./printerStore";

function buildOutcomeQuestion(plate: string): ConfirmationRequest {
  return {
    title: "Did the ticket print?",
    message: `The printer didn't confirm it. Check that the whole ticket for ${plate} came out.`,
    confirmLabel: "Yes",
    cancelLabel: "No",
  };
}

/**
 * Prints the ticket of `charge`, and resolves to whether the print was confirmed and recorded. It
 * depends on no screen, so a print also counts if the officer has moved on meanwhile.
 */
export async function printCharge(
  dependencies: Dependencies<"profile" | "services"> & {
    charges: ChargeStore;
    printer: PrinterStore;
  },
  charge: Charge,
): Promise<boolean> {
  const { printer, charges, profile, services } = dependencies;
  // A cancellation can arrive while a printer is being paired.
  const latestCharge = charges.findServerItem(charge.id) ?? charge;
  if (printer.getState().isPrinting || !isPrintable(latestCharge)) return false;

  const outcome = await printer.printTicket(buildTicket(charge, profile.getState().operator));
  const isPrinted =
    outcome === "unknown"
      ? await services.dialogs.askConfirmation(buildOutcomeQuestion(charge.plate))
      : outcome === "confirmed";
  if (isPrinted) await charges.recordPrint(charge.id);
  return isPrinted;
}

export async function printTestTicket({
  printer,
  profile,
  clock,
  toasts,
}: Dependencies<"clock" | "profile" | "toasts"> & { printer: PrinterStore }): Promise<void> {
  const ticket = buildTestTicket(profile.getState().operator, clock.getTimestamp());
  const outcome = await printer.printTicket(ticket);
  toasts.showToast(
    outcome === "confirmed"
      ? { tone: "success", message: "Test ticket printed" }
      : { tone: "danger", message: "The test print didn't finish" },
  );
}
