import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { formatSyncState } from "@/lib/charges/chargeSync";
import type { Charge } from "@shared/schemas/charges";

export function IssuedHeading({ charge }: { charge: Charge }): ReactNode {
  const syncState = formatSyncState(charge, useOutboxItems(), useIsOnline());
  return (
    <Column gap="xxs" align="center">
      <IconTile icon="check" tone="success" size={56} />
      <Text role="heading" variant="display" align="center">
        Charge issued
      </Text>
      <Text variant="detail" colour="foregroundMuted" align="center" aria-live="polite">
        {syncState}
      </Text>
    </Column>
  );
}
