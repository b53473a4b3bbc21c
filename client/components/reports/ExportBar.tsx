import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { usePalette } from "@/context/ColourSchemeContext";
import { useSession } from "@/context/SessionContext";
import { useReportExport } from "@/hooks/reports/useReport";
import { getReportRangeError, type ReportName } from "@shared/rules/reportRange";
import type { ReportFilter } from "@shared/schemas/reports";

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** The file is streamed, so its final size is unknown. */
function formatProgress(byteCount: number): string {
  if (byteCount === 0) return "Waiting for the server";
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB received`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB received`;
}

export function ExportBar({ name, filter }: { name: ReportName; filter: ReportFilter }): ReactNode {
  const { primary } = usePalette();
  const { toasts } = useSession();
  const { isExporting, receivedByteCount, startExport, cancelExport } = useReportExport(name);

  function exportReport(): void {
    if (getReportRangeError(filter) === null) startExport(filter);
    else toasts.showToast({ tone: "danger", message: "Choose a shorter range to export" });
  }

  if (!isExporting) {
    return <Button label="Export CSV" icon="share" flexGrow={1} onPress={exportReport} />;
  }
  return (
    <>
      <Row accessible role="progressbar" isFlexible gap="md">
        <ActivityIndicator aria-hidden color={primary} />
        <Column isFlexible>
          <Text variant="bodyStrong">Exporting CSV</Text>
          <Text variant="detail" colour="foregroundMuted">
            {formatProgress(receivedByteCount)}
          </Text>
        </Column>
      </Row>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel export"
        variant="secondary"
        onPress={cancelExport}
      />
    </>
  );
}
