import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { OpenSettingsButton } from "@/components/ui/OpenSettingsButton";
import { usePrinterState } from "@/hooks/printer/usePrinter";
import type { PrinterFault } from "@/services/printer";

import { FAULT_TEXTS } from "./printerText";

export function FaultBanner({ fault }: { fault: PrinterFault }): ReactNode {
  const { title, advice } = FAULT_TEXTS[fault];
  return (
    <Banner tone="danger" icon="alert-circle" title={title} message={advice}>
      {fault === "permissionDenied" && <OpenSettingsButton variant="secondary" size="small" />}
    </Banner>
  );
}

/** Says what to do about the selected printer's problem, if it has one. */
export function PrinterProblemBanner(): ReactNode {
  const { fault, isBatteryLow } = usePrinterState();
  if (fault) return <FaultBanner fault={fault} />;
  if (!isBatteryLow) return null;
  return (
    <Banner
      tone="warning"
      icon="battery"
      title="The printer's battery is low"
      message="You can still print. Charge or swap the battery soon."
    />
  );
}
