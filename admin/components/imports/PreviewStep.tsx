import { Button, Group, Paper, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { CheckCircle } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { IMPORT_NOUNS } from "@shared/schemas/console/importFields";
import type { ImportProgress, ImportResult } from "@shared/schemas/console/imports";

import { ImportErrors } from "./ImportErrors";
import { ImportProgressBar } from "./ImportProgressBar";
import { ImportWarnings } from "./ImportWarnings";
import { PreviewTable } from "./PreviewTable";
import { type ImportDraft, runImport } from "../../lib/imports";
import { showSuccess } from "../../lib/notifications";
import { ButtonRow } from "../ui/ButtonRow";
import { DetailText } from "../ui/DetailText";
import { DialogFooter } from "../ui/DialogFooter";
import { IconTile } from "../ui/IconTile";

interface PreviewStepProps {
  draft: ImportDraft;
  preview: ImportResult;
  onImported: () => void;
  onBack: () => void;
}

export function PreviewStep({ draft, preview, onImported, onBack }: PreviewStepProps): ReactNode {
  const { importedCount, unchangedCount, warnings, previewRows } = preview;
  const formatRecordCount = (count: number): string =>
    formatCount(count, ...IMPORT_NOUNS[draft.entity]);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => runImport(draft, setProgress),
    onError: () => setProgress(null),
    onSuccess: (result) => {
      showSuccess(`Imported ${formatRecordCount(result.importedCount)}`);
      onImported();
    },
  });

  return (
    <Stack>
      <Group gap="sm" wrap="nowrap">
        <IconTile icon={CheckCircle} tone="success" />
        <DetailText
          title={
            importedCount > 0
              ? `${formatRecordCount(importedCount)} ready to import`
              : "You already have everything in this file"
          }
          detail={joinDetails(
            "No errors found",
            unchangedCount > 0 && `${formatCount(unchangedCount, "duplicate")} will be skipped`,
            importedCount + unchangedCount > previewRows.length &&
              `Showing the first ${previewRows.length}`,
          )}
        />
      </Group>
      <ImportWarnings messages={warnings} />
      <Paper>
        <PreviewTable entity={draft.entity} rows={previewRows} />
      </Paper>
      <DialogFooter>
        <ImportErrors error={error} />
        {isPending && <ImportProgressBar progress={progress} />}
        <ButtonRow>
          <Button variant="default" disabled={isPending} onClick={onBack}>
            Back
          </Button>
          {importedCount > 0 ? (
            <Button loading={isPending} onClick={() => mutate()}>
              Import {formatRecordCount(importedCount)}
            </Button>
          ) : (
            <Button onClick={onImported}>Done</Button>
          )}
        </ButtonRow>
      </DialogFooter>
    </Stack>
  );
}
