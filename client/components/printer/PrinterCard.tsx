import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { usePrinterState } from "@/hooks/printer/usePrinter";

import { PrinterStatusRow } from "./PrinterStatusRow";

/** The printer's state. A press opens the Printer screen. */
export function PrinterCard(): ReactNode {
  const navigation = useNavigation();
  const { selectedPrinter } = usePrinterState();

  return (
    <Card onPress={() => navigation.navigate("Printer")}>
      {selectedPrinter ? (
        <PrinterStatusRow printerName={selectedPrinter.name} />
      ) : (
        <ListRow
          icon="printer"
          title="Printer"
          subtitle="None paired"
          trailing={<Badge label="Set up" tone="primary" icon="plus" />}
        />
      )}
    </Card>
  );
}
