import type { ReactNode } from "react";
import { useStore } from "zustand";

import { IssueSteps } from "@/components/issue/IssueSteps";
import { NoZonesState } from "@/components/sweep/NoZonesState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/useReferenceData";

/** Edits the draft that `useStartCharge` prepared. */
export default function IssueChargeScreen(): ReactNode {
  const draft = useStore(useSession().draft, (state) => state.draft);
  const { zones } = useReferenceData();

  if (zones.length === 0) {
    return (
      <Screen header={<StackHeader title="Issue charge" />}>
        <NoZonesState />
      </Screen>
    );
  }
  return draft && <IssueSteps key={draft.id} initialDraft={draft} />;
}
