import { SimpleGrid, TextInput } from "@mantine/core";
import type { ReactNode } from "react";

import { DEFAULT_LINE_WIDTH_METRES } from "@shared/schemas/console/imports";

import { getFieldErrors } from "../../lib/errors";
import type { ImportChoices, ImportDraft } from "../../lib/imports";

interface ZoneOptionsProps {
  draft: ImportDraft;
  error: Error | null;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function ZoneOptions({
  draft: { summary, choices },
  error,
  onChange,
}: ZoneOptionsProps): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} mt="xs">
      <TextInput
        size="md"
        label="Name for unnamed features (optional)"
        description="“Bay” makes the seventh feature the zone Bay 7."
        maxLength={100}
        value={choices.unnamedFeaturePrefix ?? ""}
        onChange={(event) => onChange({ unnamedFeaturePrefix: event.target.value })}
      />
      {summary.hasLines && (
        <TextInput
          size="md"
          label="Width of kerb lines, in metres"
          description="Each line becomes a strip, half on each side of it."
          inputMode="decimal"
          error={"lineWidthMetres" in getFieldErrors(error)}
          value={choices.lineWidthMetres ?? DEFAULT_LINE_WIDTH_METRES}
          onChange={(event) => onChange({ lineWidthMetres: event.target.value })}
        />
      )}
    </SimpleGrid>
  );
}
