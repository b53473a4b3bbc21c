import { compact } from "es-toolkit";
import { Fragment, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { FieldError } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { getViolationChanges } from "@/lib/issue/chargeDraft";
import { rankViolationCodes, takeWithSelection } from "@/lib/issue/choiceRanking";
import { matchesSearch } from "@/lib/matchesSearch";
import type { ViolationCode } from "@shared/schemas/violationCodes";

import { ObservationPanel } from "./ObservationPanel";
import { ViolationOption } from "./ViolationOption";

const INITIAL_CODE_COUNT = 5;
const PAGE_SIZE = 20;

export function ViolationField({ flow }: { flow: IssueFlow }): ReactNode {
  const { draft, zoneCodes, violationCode: selectedCode } = flow;
  const error = flow.errors.violationCodeId?.message;
  const [searchText, setSearchText] = useState("");
  const [visibleCount, setVisibleCount] = useState(INITIAL_CODE_COUNT);
  // Fixed when the step opens, so that starting an observation does not reorder the list.
  const [observedCodeIds] = useState(
    compact(flow.observations.map(({ violationCodeId }) => violationCodeId)),
  );

  const matchingCodes = rankViolationCodes(zoneCodes, useRecentCharges(), observedCodeIds).filter(
    ({ code, description }) => matchesSearch(`${code} ${description}`, searchText),
  );
  const matchingSelection = matchingCodes.find((code) => code === selectedCode);

  function selectCode(code: ViolationCode): void {
    Keyboard.dismiss();
    // Shortening the list brings the notes, and any advisory about this code, into view.
    setVisibleCount(INITIAL_CODE_COUNT);
    flow.updateDraft(getViolationChanges(draft, code));
  }

  return (
    <Column gap="sm">
      {zoneCodes.length > INITIAL_CODE_COUNT && (
        <SearchField label="Search violations" value={searchText} onChangeText={setSearchText} />
      )}
      {error !== undefined && <FieldError message={error} />}
      {takeWithSelection(matchingCodes, visibleCount, matchingSelection).map((code) => (
        <Fragment key={code.id}>
          <ViolationOption
            violationCode={code}
            isSelected={code === selectedCode}
            onSelect={() => selectCode(code)}
          />
          {code === selectedCode && <ObservationPanel flow={flow} />}
        </Fragment>
      ))}
      {matchingCodes.length === 0 && (
        <Text colour="foregroundMuted">No violation in this zone matches your search.</Text>
      )}
      {matchingCodes.length > visibleCount && (
        <Button
          label={`Show ${Math.min(PAGE_SIZE, matchingCodes.length - visibleCount)} more`}
          trailingIcon="chevron-down"
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
