import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import type { PrinterState } from "@/lib/printer/printerStore";
import { printCharge } from "@/lib/printer/printJobs";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";
import type { Charge } from "@shared/schemas/charges";

export function usePrinterState(): PrinterState {
  return useStore(useSession().printer);
}

/** The printer sends no status events, so a screen that shows its status queries it on mount. */
export function useRefreshPrinterOnMount(): void {
  const { printer } = useSession();
  useEffect(() => void printer.refreshStatus(), [printer]);
}

/** Returns a press handler that prints a charge's ticket. */
export function usePrintCharge(onPrinted?: () => void): (charge: Charge) => void {
  const session = useSession();
  const navigation = useNavigation();

  function reportSuccess(): void {
    playSuccessHaptic();
    onPrinted?.();
    // The service step has the same words as its heading.
    if (navigation.getState()?.routes.at(-1)?.name === "Service") return;
    session.toasts.showToast({ tone: "success", message: "Ticket printed" });
  }

  function reportFailure({ plate }: Charge): void {
    playWarningHaptic();
    // The screen that started the print shows the printer's status itself.
    if (navigation.isFocused()) return;
    session.toasts.showToast({ tone: "danger", message: `The ticket for ${plate} didn't print` });
  }

  const [startPrint] = useAction(async (charge: Charge) => {
    if (await printCharge(session, charge)) reportSuccess();
    else reportFailure(charge);
  }, "Couldn't record the print. Check the printer before you try again.");
  return startPrint;
}
