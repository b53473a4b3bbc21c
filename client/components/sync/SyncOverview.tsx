import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { HeroCard } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { SectionTitle } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { formatCount } from "@shared/format/text";

import { SyncNoticeSection } from "./SyncNoticeSection";

export function SyncOverview(): ReactNode {
  const { status, title, message, icon } = useSyncSummary();
  const isSynced = status === "synced";
  const { items, batches, unreadableItemCount } = useStore(useSession().outbox);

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
              {message}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      {unreadableItemCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={`${formatCount(unreadableItemCount, "saved item")} can't be read`}
          message="Nothing has been deleted. Stay signed in and tell your administrator."
        />
      )}
      <SyncNoticeSection />
      {items.length + batches.length > 0 && <SectionTitle title="On this phone" />}
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACE.sm } });
