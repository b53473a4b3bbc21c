import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/context/SessionContext";
import { usePrinterState } from "@/hooks/printer/usePrinter";
import { useAction } from "@/hooks/ui/useAction";
import type { PairedPrinter } from "@/lib/printer/printerStore";

export function PairedPrinterRow({ pairedPrinter }: { pairedPrinter: PairedPrinter }): ReactNode {
  const { id, name } = pairedPrinter;
  const { printer, services } = useSession();
  const isSelected = usePrinterState().selectedPrinter?.id === id;
  const [connectPrinter] = useAction(() => printer.connectPrinter(pairedPrinter));

  const [forgetPrinter] = useAction(async () => {
    const isConfirmed = await services.dialogs.askConfirmation({
      title: `Forget ${name}?`,
      message: "You can pair it again at any time.",
      confirmLabel: "Forget",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) await printer.forgetPrinter(id);
  });

  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon={isSelected ? "check" : "bluetooth"}
          tone={isSelected ? "primary" : "foregroundMuted"}
          title={name}
          subtitle={isSelected ? "Used for tickets" : "Tap to use this printer"}
          trailing={false}
          onPress={isSelected ? undefined : connectPrinter}
        />
      </Column>
      <IconButton
        icon="trash-2"
        colour="foregroundMuted"
        accessibilityLabel={`Forget ${name}`}
        onPress={forgetPrinter}
      />
    </Row>
  );
}
