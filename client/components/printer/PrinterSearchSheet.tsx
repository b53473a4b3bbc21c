import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { usePrinterScan } from "@/hooks/printer/usePrinterScan";
import type { PairedPrinter } from "@/lib/printer/printerStore";

import { FaultBanner } from "./PrinterBanners";

interface ScanResultsProps {
  onSelect: (printer: PairedPrinter) => void;
  onRetry: () => void;
}

function ScanResults({ onSelect, onRetry }: ScanResultsProps): ReactNode {
  const { primary } = usePalette();
  const { devices, isScanning, fault } = usePrinterScan();
  const retryButton = (
    <Button label="Search again" icon="refresh-cw" variant="secondary" onPress={onRetry} />
  );

  if (!isScanning && !fault && devices.length === 0) {
    return (
      <EmptyState
        icon="printer"
        tone="warning"
        title="No printers found"
        message="Check that the printer is turned on, close to you, and not connected to another phone."
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="title">
          Nearby printers
        </Text>
        {isScanning && <ActivityIndicator aria-label="Searching" color={primary} />}
      </Row>
      {fault ? (
        <FaultBanner fault={fault} />
      ) : (
        <Text variant="detail" colour="foregroundMuted">
          Turn the printer on and hold it close. It may be listed by the serial number on its label.
        </Text>
      )}
      {devices.map(({ id, name, isZebra }) => (
        <ListRow
          key={id}
          icon={isZebra ? "printer" : "bluetooth"}
          tone={isZebra ? "primary" : "foregroundMuted"}
          title={name}
          subtitle={isZebra ? "Zebra printer" : "Bluetooth device"}
          onPress={() => onSelect({ id, name })}
        />
      ))}
      {isScanning ? <Skeleton height={MIN_TOUCH_SIZE} /> : retryButton}
    </>
  );
}

interface PrinterSearchSheetProps {
  onSelect: (printer: PairedPrinter) => void;
  /** Called after `onSelect`, and when the user closes the sheet. */
  onClose: () => void;
}

export function PrinterSearchSheet({ onSelect, onClose }: PrinterSearchSheetProps): ReactNode {
  const [scanIndex, setScanIndex] = useState(0);

  function selectPrinter(printer: PairedPrinter): void {
    onSelect(printer);
    onClose();
  }

  // A sheet that grew with each discovered device would move its rows under the user's finger.
  return (
    <Sheet isFullHeight onClose={onClose}>
      <ScanResults
        key={scanIndex}
        onSelect={selectPrinter}
        onRetry={() => setScanIndex(scanIndex + 1)}
      />
    </Sheet>
  );
}
