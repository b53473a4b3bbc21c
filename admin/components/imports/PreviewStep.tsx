import { Button, Group, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type MouseEvent, type ReactNode, useState } from "react";
import { CheckCircle, FileText } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { formatRecordCount } from "@shared/schemas/console/importFields";
import type { ImportProgress, ImportResult } from "@shared/schemas/console/imports";

import { ImportErrors } from "./ImportErrors";
import { ImportProgressBar } from "./ImportProgressBar";
import { OutcomeTabs } from "./OutcomeTabs";
import { InvalidRowsAlert, QuestionsAlert, WarningsAlert } from "./PreviewAlerts";
import { ReplacementChoice } from "./ReplacementChoice";
import { ReportButton } from "./ReportButton";
import { countAffectedRecords, describeCounts, getImportLabels } from "../../lib/importOutcomes";
import { type ImportPreview, previewImport, runImport } from "../../lib/imports";
import { showSuccess } from "../../lib/notifications";
import { ButtonRow } from "../ui/ButtonRow";
import { DetailText } from "../ui/DetailText";
import { DialogFooter } from "../ui/DialogFooter";
import { EmptyState } from "../ui/EmptyState";
import { IconTile } from "../ui/IconTile";

const NO_DECISIONS = { hasChosenReplacement: false, skipsInvalidRows: false, acceptsValues: false };

function findOpenDecision(
  result: ImportResult,
  decisions: typeof NO_DECISIONS,
): string | undefined {
  if (result.replaceableImports[0]?.isSuggested && !decisions.hasChosenReplacement) {
    return "First choose whether this file replaces the earlier import.";
  }
  if (result.invalidCount > 0 && !decisions.skipsInvalidRows) {
    return "First correct the errors, or choose to skip them.";
  }
  if (result.questions.length > 0 && !decisions.acceptsValues) {
    return "First confirm the unusual values.";
  }
  return undefined;
}

interface PreviewStepProps {
  preview: ImportPreview;
  onChange: (preview: ImportPreview) => void;
  onImported: () => void;
  onBack: () => void;
}

export function PreviewStep({
  preview,
  onChange,
  onImported,
  onBack,
}: PreviewStepProps): ReactNode {
  const { draft, result } = preview;
  const { entity, file, choices } = draft;
  const labels = getImportLabels(entity);
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const importMutation = useMutation({
    mutationFn: () => runImport(preview, setProgress),
    onError: () => setProgress(null),
    onSuccess: (savedResult) => {
      showSuccess(`Imported ${file.name}: ${describeCounts(savedResult, labels)}`);
      onImported();
    },
  });
  const replacementMutation = useMutation({
    mutationFn: (importId: string | null) =>
      previewImport({ ...draft, choices: { ...choices, replacesImportId: importId ?? undefined } }),
    onMutate: importMutation.reset,
    onSuccess: (nextPreview) => {
      // The new preview can have other errors and questions.
      setDecisions({ ...NO_DECISIONS, hasChosenReplacement: true });
      onChange(nextPreview);
    },
  });

  function getReplacementValue(): string | null | undefined {
    if (replacementMutation.isPending) return replacementMutation.variables;
    const isUndecided =
      result.replaceableImports[0]?.isSuggested && !decisions.hasChosenReplacement;
    return isUndecided ? undefined : (choices.replacesImportId ?? null);
  }

  const isPending = importMutation.isPending || replacementMutation.isPending;
  const changeCount = countAffectedRecords(result);
  const openDecision = changeCount > 0 ? findOpenDecision(result, decisions) : undefined;

  function finishStep(event: MouseEvent): void {
    // This button appears under the second click of a double click on Preview.
    if (event.detail > 1) return;
    if (changeCount > 0) importMutation.mutate();
    else onImported();
  }

  function getActionLabel(): string {
    if (changeCount === 0) return "Done";
    if (changeCount === result.addedCount) {
      return `Import ${formatRecordCount(entity, changeCount)}`;
    }
    return `Save ${formatCount(changeCount, "change")}`;
  }

  return (
    <Stack>
      <Group gap="sm">
        <Group gap="sm" wrap="nowrap" flex="1 1 16rem" miw={0}>
          <IconTile icon={FileText} />
          <DetailText
            title={file.name}
            detail={joinDetails(
              "Nothing is saved yet",
              result.unchangedCount > 0 &&
                `${formatRecordCount(entity, result.unchangedCount)} unchanged`,
            )}
          />
        </Group>
        {changeCount > 0 && (
          <ReportButton draft={draft} reportName="changes">
            Download all changes
          </ReportButton>
        )}
      </Group>
      <ReplacementChoice
        entity={entity}
        imports={result.replaceableImports}
        value={getReplacementValue()}
        isDisabled={isPending}
        onChange={replacementMutation.mutate}
      />
      <InvalidRowsAlert
        preview={preview}
        isAccepted={decisions.skipsInvalidRows}
        onChange={(skipsInvalidRows) => setDecisions({ ...decisions, skipsInvalidRows })}
      />
      <QuestionsAlert
        preview={preview}
        isAccepted={decisions.acceptsValues}
        onChange={(acceptsValues) => setDecisions({ ...decisions, acceptsValues })}
      />
      <WarningsAlert messages={result.warnings} />
      {changeCount + result.skippedCount > 0 ? (
        <OutcomeTabs
          entity={entity}
          changes={result}
          labels={labels}
          initialOutcome={result.invalidCount > 0 ? "skipped" : undefined}
        />
      ) : (
        <EmptyState
          icon={CheckCircle}
          tone="success"
          title="Nothing to change"
          message="You already have everything in this file."
        />
      )}
      <DialogFooter>
        <ImportErrors error={importMutation.error ?? replacementMutation.error} />
        {importMutation.isPending && <ImportProgressBar progress={progress} />}
        {openDecision && !isPending && (
          <Text size="sm" c="dimmed" ta={{ xs: "right" }} role="status">
            {openDecision}
          </Text>
        )}
        <ButtonRow>
          <Button variant="default" disabled={isPending} onClick={onBack}>
            Back
          </Button>
          <Button loading={isPending} disabled={openDecision !== undefined} onClick={finishStep}>
            {getActionLabel()}
          </Button>
        </ButtonRow>
      </DialogFooter>
    </Stack>
  );
}
