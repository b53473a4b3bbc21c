import { Button, Group, Select, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef } from "react";
import { FileText } from "react-feather";

import { formatCount } from "@shared/format/text";
import { IMPORT_FIELDS } from "@shared/schemas/console/importFields";

import { ImportErrors } from "./ImportErrors";
import { MappingRow } from "./MappingRow";
import { isNotationQuestion, NotationQuestions } from "./NotationQuestions";
import { ZoneOptions } from "./ZoneOptions";
import { getFieldErrors } from "../../lib/errors";
import {
  type ImportChoices,
  type ImportDraft,
  type ImportPreview,
  previewImport,
  readImportDraft,
} from "../../lib/imports";
import { ButtonRow } from "../ui/ButtonRow";
import { DetailText } from "../ui/DetailText";
import { DialogFooter } from "../ui/DialogFooter";
import { IconTile } from "../ui/IconTile";

interface MappingStepProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onChecked: (preview: ImportPreview) => void;
  onBack: () => void;
}

export function MappingStep({ draft, onChange, onChecked, onBack }: MappingStepProps): ReactNode {
  const { entity, file, summary, choices } = draft;
  const { columnMapping, fixedValues } = choices;
  const previewMutation = useMutation({
    mutationFn: previewImport,
    onSuccess: (preview) => onChecked(preview),
  });
  const sheetMutation = useMutation({
    mutationFn: (sheetName: string) => readImportDraft(entity, file, sheetName),
    onMutate: previewMutation.reset,
    onSuccess: (sheetDraft) => onChange(sheetDraft),
  });
  const isPending = previewMutation.isPending || sheetMutation.isPending;
  const error = previewMutation.error ?? sheetMutation.error;
  const rowCountText = formatCount(summary.rowCount, entity === "zones" ? "feature" : "row");

  // Errors and questions come after the columns, which can fill the window.
  const stepRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (error) stepRef.current?.querySelector("[role=alert]")?.scrollIntoView();
  }, [error]);

  function changeChoices(changes: Partial<ImportChoices>): void {
    // The import must use the choices that its preview showed.
    if (!isPending) onChange({ ...draft, choices: { ...choices, ...changes } });
  }

  return (
    <Stack ref={stepRef}>
      <Group gap="sm">
        <Group gap="sm" wrap="nowrap" flex="1 1 16rem" miw={0}>
          <IconTile icon={FileText} />
          <DetailText
            title={file.name}
            detail={
              summary.rowCount > 0
                ? `${rowCountText}. Check which column holds each value.`
                : "This sheet has no rows. Choose another sheet."
            }
          />
        </Group>
        {summary.sheetNames.length > 1 && (
          <Select
            label="Sheet"
            size="md"
            flex="0 1 18rem"
            allowDeselect={false}
            readOnly={isPending}
            data={summary.sheetNames}
            value={choices.sheetName ?? summary.sheetNames[0]}
            onChange={(sheetName) => sheetName && sheetMutation.mutate(sheetName)}
          />
        )}
      </Group>
      {summary.rowCount > 0 &&
        IMPORT_FIELDS[entity].map((field) => (
          <MappingRow
            key={field.name}
            field={field}
            columns={summary.columns}
            columnName={columnMapping[field.name] ?? null}
            hasError={`columnMapping.${field.name}` in getFieldErrors(error)}
            onChangeColumn={(name) =>
              changeChoices({ columnMapping: { ...columnMapping, [field.name]: name } })
            }
            fixedValue={fixedValues[field.name] ?? ""}
            onChangeFixedValue={(value) =>
              changeChoices({ fixedValues: { ...fixedValues, [field.name]: value } })
            }
          />
        ))}
      {entity === "zones" && <ZoneOptions draft={draft} error={error} onChange={changeChoices} />}
      <NotationQuestions error={error} choices={choices} onChange={changeChoices} />
      {!isNotationQuestion(error) && <ImportErrors error={error} />}
      <DialogFooter>
        <ButtonRow>
          <Button variant="default" disabled={isPending} onClick={onBack}>
            Change file
          </Button>
          <Button
            loading={isPending}
            disabled={summary.rowCount === 0}
            onClick={() => previewMutation.mutate(draft)}
          >
            Preview
          </Button>
        </ButtonRow>
      </DialogFooter>
    </Stack>
  );
}
