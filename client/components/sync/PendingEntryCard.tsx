import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import type { PendingEntry } from "@/lib/outbox/pendingEntries";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import { formatReference, getChargeReference } from "@shared/rules/chargeReference";

const ITEM_WORDING = {
  advice: "Tell your supervisor, then try again.",
  discardLabel: "Discard",
  question: {
    title: "Discard this item?",
    message: "It will be deleted from this phone and never reach the server.",
  },
};

const MISSING_PHOTO_WORDING = {
  advice: "The charge itself has synced. Tell your supervisor, then discard the photo.",
  discardLabel: "Discard photo",
  question: {
    title: "Discard the missing photo?",
    message: "The charge and its other photos are kept.",
  },
};

export function PendingEntryCard({ entry }: { entry: PendingEntry }): ReactNode {
  const { outbox, services } = useSession();
  const age = formatAge(entry.createdAt, useNow());
  const charge = useRecentCharges().find(({ id }) => id === entry.chargeId);
  const plate = entry.plate ?? charge?.plate;
  const isRefused = entry.refusalReason !== undefined;
  const { advice, discardLabel, question } = entry.isPhotoMissing
    ? MISSING_PHOTO_WORDING
    : ITEM_WORDING;

  const [retryRefusedItems, isRetrying] = useAction(outbox.retryRefusedItems);
  const [discardEntry] = useAction(async () => {
    const isConfirmed = await services.dialogs.askConfirmation({
      ...question,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) await outbox.withdrawItem(entry.id);
  });

  return (
    <Card>
      <ListRow
        icon={isRefused ? "alert-triangle" : "clock"}
        tone={isRefused ? "danger" : "warning"}
        title={entry.title}
        subtitle={joinDetails(
          entry.chargeId && formatReference(getChargeReference(entry.chargeId)),
          `Saved ${age}`,
          entry.contents,
          entry.attempts > 1 && formatCount(entry.attempts, "try", "tries"),
        )}
        badge={plate && <PlateBadge plate={plate} size="small" />}
      />
      {isRefused && (
        <>
          <Banner
            tone="danger"
            icon="x-circle"
            title="Couldn't sync"
            message={`${entry.refusalReason} ${advice}`}
          />
          <Row canWrap>
            {entry.isDiscardable && (
              <Button
                label={discardLabel}
                variant="danger"
                size="small"
                flexGrow={1}
                onPress={discardEntry}
              />
            )}
            <Button
              label="Try again"
              variant="secondary"
              size="small"
              flexGrow={1}
              isLoading={isRetrying}
              onPress={retryRefusedItems}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
