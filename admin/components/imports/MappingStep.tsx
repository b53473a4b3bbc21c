import { Button, Group, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef } from "react";
import { FileText } from "react-feather";

import { formatCount } from "@shared/format/text";
import { IMPORT_FIELDS } from "@shared/schemas/console/importFields";
import type { ImportResult } from "@shared/schemas/console/imports";

import { ImportErrors } from "./ImportErrors";
import { MappingRow } from "./MappingRow";
import { isNotationQuestion, NotationQuestions } from "./NotationQuestions";
import { getFieldErrors } from "../../lib/errors";
import { type ImportChoices, type ImportDraft, previewImport } from "../../lib/imports";
import { ButtonRow } from "../ui/ButtonRow";
import { DetailText } from "../ui/DetailText";
import { DialogFooter } from "../ui/DialogFooter";
import { IconTile } from "../ui/IconTile";

interface MappingStepProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onChecked: (preview: ImportResult) => void;
  onBack: () => void;
}

export function MappingStep({ draft, onChange, onChecked, onBack }: MappingStepProps): ReactNode {
  const { entity, file, summary, choices } = draft;
  const { columnMapping, fixedValues } = choices;
  const { mutate, isPending, error } = useMutation({
    mutationFn: previewImport,
    onSuccess: (preview) => onChecked(preview),
  });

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
      <Group gap="sm" wrap="nowrap">
        <IconTile icon={FileText} />
        <DetailText
          title={file.name}
          detail={`${formatCount(summary.rowCount, "row")}. Check which column holds each value.`}
        />
      </Group>
      {IMPORT_FIELDS[entity].map((field) => (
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
      <NotationQuestions error={error} choices={choices} onChange={changeChoices} />
      {!isNotationQuestion(error) && <ImportErrors error={error} />}
      <DialogFooter>
        <ButtonRow>
          <Button variant="default" disabled={isPending} onClick={onBack}>
            Change file
          </Button>
          <Button loading={isPending} onClick={() => mutate(draft)}>
            Preview
          </Button>
        </ButtonRow>
      </DialogFooter>
    </Stack>
  );
}
