import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { useSession } from "@/context/SessionContext";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useAction } from "@/hooks/ui/useAction";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { DISCARD_CONFIRMATION, formatDraftSummary } from "@/lib/issue/draftText";

/** Offers the unfinished charge on Home. Absent when there is none. */
export function DraftBanner(): ReactNode {
  const session = useSession();
  const draft = useStore(session.draft, selectUnfinishedDraft);
  const startCharge = useStartCharge();
  const [discardDraft] = useAction(async () => {
    const isConfirmed = await session.services.dialogs.askConfirmation(DISCARD_CONFIRMATION);
    if (isConfirmed) await session.draft.discardDraft();
  });

  if (!draft) return null;
  return (
    <Banner
      tone="warning"
      icon="edit-3"
      title="Unfinished charge"
      message={formatDraftSummary(draft)}
    >
      <Row canWrap>
        <Button
          label="Discard"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={discardDraft}
        />
        <Button
          label="Resume"
          size="small"
          flexGrow={2}
          onPress={() => startCharge({ plate: draft.plate })}
        />
      </Row>
    </Banner>
  );
}
