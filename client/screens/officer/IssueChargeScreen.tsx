import type { ReactNode } from "react";
import { useStore } from "zustand";

import { IssueSteps } from "@/components/issue/IssueSteps";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { NoZonesState } from "@/components/zones/NoZonesState";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";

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
