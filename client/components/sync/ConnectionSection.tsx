import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useNow } from "@/hooks/ui/useNow";
import { formatAge } from "@shared/format/time";

export function ConnectionSection(): ReactNode {
  const { lastSyncedAt } = useReferenceData();
  const isOnline = useIsOnline();
  const nowMs = useNow();

  return (
    <Section title="Connection">
      <Card>
        {isOnline ? (
          <ListRow
            icon="wifi"
            tone="success"
            title="Online"
            subtitle="This phone has a connection"
          />
        ) : (
          <ListRow
            icon="wifi-off"
            tone="warning"
            title="Offline"
            subtitle="Syncing resumes by itself"
          />
        )}
        <ListRow
          icon="database"
          tone={lastSyncedAt ? "primary" : "warning"}
          title="Permits and payments"
          subtitle={
            lastSyncedAt ? `Synced ${formatAge(lastSyncedAt, nowMs)}` : "Not fully downloaded yet"
          }
        />
      </Card>
    </Section>
  );
}
