import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useReferenceData } from "@/hooks/sync/useReferenceData";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { useNow } from "@/hooks/useNow";
import { formatCount } from "@shared/format/text";
import { formatAge } from "@shared/format/time";

export function SyncOverview(): ReactNode {
  const { pendingItemCount, title, icon } = useSyncSummary();
  const { items, unreadableItemCount } = useStore(useSession().outbox);
  const { lastSyncedAt } = useReferenceData();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const isSynced = pendingItemCount === 0;

  return (
    <Column gap="md" style={styles.overview}>
      <HeroCard gradient={isSynced ? "green" : "navy"}>
        <Row gap="lg">
          <Icon name={isSynced ? "check-circle" : icon} size={32} colour="onHero" />
          <Column isFlexible>
            <Text variant="title" colour="onHero">
              {title}
            </Text>
            <Text variant="detail" colour="onHeroMuted">
              {isSynced
                ? "The server has all of your work."
                : "Your work stays on this phone until the server has it."}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      <Card>
        {isOnline ? (
          <ListRow icon="wifi" tone="success" title="Online" subtitle="The server is reachable" />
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
            lastSyncedAt ? `Downloaded ${formatAge(lastSyncedAt, nowMs)}` : "Not downloaded yet"
          }
        />
      </Card>
      {unreadableItemCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={`${formatCount(unreadableItemCount, "saved item")} can't be read`}
          message="Nothing has been deleted. Stay signed in and tell your administrator."
        />
      )}
      {items.length > 0 && <SectionTitle title="On this phone" />}
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACE.sm } });
