import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { usePrinterState } from "@/hooks/printer/usePrinter";

import { getStatusBadge } from "./printerText";

/** On a narrow screen the badge moves below the name, so that neither is clipped. */
export function PrinterStatusRow({ printerName }: { printerName: string }): ReactNode {
  const state = usePrinterState();
  return (
    <Row gap="md">
      <IconTile icon="printer" />
      <Row isFlexible canWrap gap="xs" justify="space-between" aria-live="polite">
        <Column style={styles.text}>
          <Text variant="bodyStrong">{printerName}</Text>
          {state.batteryPercent !== null && (
            <Text variant="detail" colour="foregroundMuted">
              Battery {state.batteryPercent}%
            </Text>
          )}
        </Column>
        <Badge {...getStatusBadge(state)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
