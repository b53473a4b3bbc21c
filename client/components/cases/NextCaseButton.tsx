import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useCaseList } from "@/hooks/cases/useCases";
import type { CaseKind } from "@/lib/cases/caseRequests";

interface NextCaseButtonProps {
  kind: CaseKind;
  decidedCaseId: string;
  onOpenCase: (caseId: string) => void;
}

/** Leads to the oldest open case, or back to the list when there is none. */
export function NextCaseButton({
  kind,
  decidedCaseId,
  onOpenCase,
}: NextCaseButtonProps): ReactNode {
  const navigation = useNavigation();
  // The list contains the decided case until it has been fetched again.
  const nextCase = useCaseList(kind, "open").data?.find(({ id }) => id !== decidedCaseId);

  if (!nextCase) return <Button label="Done" flexGrow={1} onPress={() => navigation.goBack()} />;
  return (
    <Button
      label={`Next ${kind}`}
      trailingIcon="arrow-right"
      flexGrow={1}
      onPress={() => onOpenCase(nextCase.id)}
    />
  );
}
