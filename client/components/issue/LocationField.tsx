import type { ReactNode } from "react";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { TextField } from "@/components/ui/TextField";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { matchesSearch } from "@/lib/matchesSearch";
import { locationSchema } from "@shared/schemas/zones";

const MAX_SUGGESTION_COUNT = 6;

/** The street or bay: typed, or chosen from those of the zone that match the text. */
export function LocationField({
  flow: { zone, location, errors, updateDraft },
}: {
  flow: IssueFlow;
}): ReactNode {
  const zoneLocations = zone?.locations ?? [];
  const searchText = zoneLocations.includes(location) ? "" : location;
  const suggestions = zoneLocations
    .filter((name) => matchesSearch(name, searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="sm">
      <TextField
        label="Street or bay (optional)"
        value={location}
        error={errors.location?.message}
        onChangeText={(text) => updateDraft({ location: text })}
        maxLength={locationSchema.maxLength ?? undefined}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === location}
              onPress={() => updateDraft({ location: name === location ? "" : name })}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
