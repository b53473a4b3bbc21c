import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/SessionContext";
import { usePrintCharge, usePrinterState } from "@/hooks/printer/usePrinter";
import { useAction } from "@/hooks/ui/useAction";
import type { PairedPrinter } from "@/lib/printer/printerStore";
import { isPrintable } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

import { PrinterSearchSheet } from "./PrinterSearchSheet";

interface PrintButtonProps {
  charge: Charge;
  onPrinted: () => void;
}

/** Without a paired printer, it offers the nearby ones and prints on the one that is chosen. */
export function PrintButton({ charge, onPrinted }: PrintButtonProps): ReactNode {
  const { printer } = useSession();
  const { selectedPrinter, isPrinting } = usePrinterState();
  const [isSearching, setIsSearching] = useState(false);
  const printCharge = usePrintCharge(onPrinted);

  const [pairAndPrint, isPairing] = useAction(async (newPrinter: PairedPrinter) => {
    await printer.connectPrinter(newPrinter);
    if (!printer.getState().fault) printCharge(charge);
  });

  return (
    <>
      <Button
        label="Print"
        icon="printer"
        flexGrow={4}
        isDisabled={!isPrintable(charge)}
        isLoading={isPrinting || isPairing}
        onPress={() => (selectedPrinter ? printCharge(charge) : setIsSearching(true))}
      />
      {isSearching && (
        <PrinterSearchSheet onSelect={pairAndPrint} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
