import { capitalize } from "es-toolkit";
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
  const isPrinted = charge.printCount > 0;
  return (
    <Column gap="xxs" align="center">
      <IconTile icon={isPrinted ? "printer" : "check"} tone="success" size={56} />
      <Text role="heading" variant="display" align="center">
        {isPrinted ? "Ticket printed" : `${capitalize(charge.kind)} issued`}
      </Text>
      <Text variant="detail" colour="foregroundMuted" align="center" aria-live="polite">
        {syncState}
      </Text>
    </Column>
  );
}
