import { type ReactNode, useState } from "react";

import { PairedPrinterRow } from "@/components/printer/PairedPrinterRow";
import { PrinterActions } from "@/components/printer/PrinterActions";
import { PrinterProblemBanner } from "@/components/printer/PrinterBanners";
import { PrinterSearchSheet } from "@/components/printer/PrinterSearchSheet";
import { PrinterStatusRow } from "@/components/printer/PrinterStatusRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { usePrinterState, useRefreshPrinterOnMount } from "@/hooks/printer/usePrinter";
import { useAction } from "@/hooks/ui/useAction";
import { PAPER_WIDTHS_MM, type PaperWidthMm } from "@/services/printer";

const PAPER_WIDTH_LABELS: Record<PaperWidthMm, string> = {
  72: "72 mm · ZQ511",
  104: "104 mm · ZQ521",
};

function PaperWidthSection(): ReactNode {
  const { paperWidthMm } = usePrinterState();
  const [savePaperWidth] = useAction(useSession().printer.savePaperWidth);

  return (
    <Section title="Paper width">
      <ChipGroup>
        {PAPER_WIDTHS_MM.map((widthMm) => (
          <Chip
            key={widthMm}
            label={PAPER_WIDTH_LABELS[widthMm]}
            isSelected={widthMm === paperWidthMm}
            onPress={() => savePaperWidth(widthMm)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export default function PrinterScreen(): ReactNode {
  const { printer } = useSession();
  const { selectedPrinter, pairedPrinters, connection, fault } = usePrinterState();
  const [isSearching, setIsSearching] = useState(false);
  const [connectPrinter, isConnecting] = useAction(printer.connectPrinter);
  const isReady = connection === "connected" && !fault;
  useRefreshPrinterOnMount();

  return (
    <Screen
      header={<StackHeader title="Printer" />}
      onRefresh={printer.refreshStatus}
      footer={
        <>
          <Button
            label="Find printers"
            variant={selectedPrinter ? "secondary" : "primary"}
            flexGrow={1}
            isDisabled={isConnecting}
            onPress={() => setIsSearching(true)}
          />
          {selectedPrinter && !isReady && (
            <Button
              label={connection === "connected" ? "Check again" : "Connect"}
              flexGrow={2}
              isLoading={isConnecting || connection === "connecting"}
              onPress={() => connectPrinter(selectedPrinter)}
            />
          )}
        </>
      }
    >
      {selectedPrinter ? (
        <>
          <Card>
            <PrinterStatusRow printerName={selectedPrinter.name} />
            <PrinterActions />
          </Card>
          <PrinterProblemBanner />
        </>
      ) : (
        <EmptyState
          icon="printer"
          title="No printer paired"
          message="Turn on your Zebra ZQ511 and hold it close to this phone, then tap Find printers."
        />
      )}
      {pairedPrinters.length > 0 && (
        <>
          <Section title="Paired printers">
            <Card>
              {pairedPrinters.map((pairedPrinter) => (
                <PairedPrinterRow key={pairedPrinter.id} pairedPrinter={pairedPrinter} />
              ))}
            </Card>
          </Section>
          <PaperWidthSection />
        </>
      )}
      {isSearching && (
        <PrinterSearchSheet onSelect={connectPrinter} onClose={() => setIsSearching(false)} />
      )}
    </Screen>
  );
}
