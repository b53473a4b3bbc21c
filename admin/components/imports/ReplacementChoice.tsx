import { Paper, Radio, Select, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";

import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import { formatRecordCount, type ImportEntity } from "@shared/schemas/console/importFields";
import type { ReplaceableImport } from "@shared/schemas/console/imports";

import { useSession } from "../../hooks/useSession";
import { getImportLabels } from "../../lib/importOutcomes";

interface ReplacementChoiceProps {
  entity: ImportEntity;
  /** Most similar first. */
  imports: ReplaceableImport[];
  /** The import to replace, null to replace none, or undefined until the administrator chooses. */
  value: string | null | undefined;
  isDisabled: boolean;
  onChange: (importId: string | null) => void;
}

export function ReplacementChoice({
  entity,
  imports,
  value,
  isDisabled,
  onChange,
}: ReplacementChoiceProps): ReactNode {
  const { timeZone } = useSession().operator;
  const [nearestImport] = imports;
  if (!nearestImport) return null;
  const { isSuggested, fileName, importedAt, sharedCount, recordCount } = nearestImport;

  return (
    <Paper p="md" bd={value === undefined ? "1px solid var(--primary)" : undefined}>
      <Radio.Group
        size="md"
        label={
          isSuggested
            ? `Is this a new version of ${fileName ?? "an earlier import"}?`
            : "Does this file replace an earlier import?"
        }
        description={
          isSuggested &&
          `That was imported on ${formatDateTime(importedAt, timeZone)}. This file has ${sharedCount.toLocaleString("en")} of its ${formatRecordCount(entity, recordCount)}.`
        }
        value={value === undefined ? null : String(value !== null)}
        readOnly={isDisabled}
        onChange={(isReplacement) => onChange(isReplacement === "true" ? nearestImport.id : null)}
      >
        <SimpleGrid mt="sm" cols={{ base: 1, sm: 2 }}>
          <Radio
            size="md"
            value="true"
            label="Yes, replace it"
            description={`Changed rows are corrected, and missing ones ${getImportLabels(entity).archived.toLowerCase()}.`}
          />
          <Radio
            size="md"
            value="false"
            label="No, add to what I have"
            description="Records that this file does not list stay as they are."
          />
        </SimpleGrid>
      </Radio.Group>
      {value && (imports.length > 1 || !isSuggested) && (
        <Select
          mt="sm"
          size="md"
          label="Import to replace"
          allowDeselect={false}
          readOnly={isDisabled}
          data={imports.map((option) => ({
            value: option.id,
            label: joinDetails(
              option.fileName,
              formatRecordCount(entity, option.recordCount),
              formatDateTime(option.importedAt, timeZone),
            ),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Paper>
  );
}
