import { z } from "zod";

import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue, type StoredValue } from "@/lib/storage/storedValue";
import type { ConfirmationRequest } from "@/services/system";
import { isPrintable } from "@shared/rules/chargeState";
import { buildTestTicket, buildTicket } from "@shared/rules/ticket";
import { chargePrintSchema } from "@shared/schemas/chargePrints";
import type { Charge } from "@shared/schemas/charges";

import type { PrinterStore } from "./printerStore";

/** A print whose outcome has not been recorded. It is stored, because the app can be killed meanwhile. */
const startedPrintSchema = chargePrintSchema.extend({ plate: z.string() });

type PrintDependencies = Dependencies<
  "clock" | "profile" | "reportError" | "services" | "storage"
> & { charges: ChargeStore; printer: PrinterStore };

function openStartedPrint({
  storage,
}: PrintDependencies): StoredValue<z.infer<typeof startedPrintSchema>> {
  return createStoredValue(storage, "startedPrint", startedPrintSchema);
}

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
  dependencies: PrintDependencies,
  charge: Charge,
): Promise<boolean> {
  const { charges, clock, printer, profile, reportError, services } = dependencies;
  // A cancellation can arrive while a printer is being paired.
  const latestCharge = charges.findServerItem(charge.id) ?? charge;
  if (printer.getState().isPrinting || !isPrintable(latestCharge)) return false;

  const print = {
    id: services.generateUuid(),
    chargeId: charge.id,
    printedAt: clock.getTimestamp(),
  };
  const startedPrint = openStartedPrint(dependencies);
  // The write ends long before the printer has answered its first status query.
  const [outcome] = await Promise.all([
    printer.printTicket(buildTicket(charge, profile.getState().operator)),
    startedPrint.writeValue({ ...print, plate: charge.plate }).catch(reportError),
  ]);
  const isPrinted =
    outcome === "unknown"
      ? await services.dialogs.askConfirmation(buildOutcomeQuestion(charge.plate))
      : outcome === "confirmed";
  if (isPrinted) await charges.recordPrint(print.chargeId, print);
  await startedPrint.removeValue().catch(reportError);
  return isPrinted;
}

/** Asks the officer about a print during which the app was killed, if there was one. */
export async function settleInterruptedPrint(dependencies: PrintDependencies): Promise<void> {
  const { charges, printer, services } = dependencies;
  const startedPrint = openStartedPrint(dependencies);
  const print = await startedPrint.readValue();
  if (!print || printer.getState().isPrinting) return;

  if (await services.dialogs.askConfirmation(buildOutcomeQuestion(print.plate))) {
    await charges.recordPrint(print.chargeId, print);
  }
  await startedPrint.removeValue();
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
