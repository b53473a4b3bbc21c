import type { FlashListRef } from "@shopify/flash-list";
import { partition, unionBy } from "es-toolkit";
import { type ReactNode, useRef } from "react";
import { LayoutAnimation, StyleSheet } from "react-native";

import { List } from "@/components/ui/List";
import { useSession } from "@/context/SessionContext";
import { TapGroupContext } from "@/context/TapGuardContext";
import {
  CARD_TRANSITION_MS,
  useExitingItems,
  useMovedCardGuard,
} from "@/hooks/queue/useCardTransitions";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useQueueDistances } from "@/hooks/queue/useQueueDistances";
import { useNow } from "@/hooks/ui/useNow";
import { formatItemDistance, type QueueOrder, sortFlags } from "@/lib/queue/queueOrder";
import { formatAge } from "@shared/format/time";
import { getClaimantId, isFlagOverdue } from "@shared/rules/flagClaim";
import type { Flag } from "@shared/schemas/queue";
import type { Zone } from "@shared/schemas/zones";

import { CardTransition } from "./CardTransition";
import { QueueCard } from "./QueueCard";
import { QueueEmptyState } from "./QueueEmptyState";
import { LocationNotice, NotificationNotice, SyncNotice } from "./QueueNotices";

interface OpenQueueListProps {
  order: QueueOrder;
  /** Undefined lists every zone. */
  zone: Zone | undefined;
}

export function OpenQueueList({ order, zone }: OpenQueueListProps): ReactNode {
  const { syncNow, userId } = useSession();
  const listRef = useRef<FlashListRef<Flag>>(null);
  const nowMs = useNow();
  const measureDistance = useQueueDistances();
  const openItems = useOpenFlags();
  const exitingItems = useExitingItems(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext({ duration: CARD_TRANSITION_MS, update: { type: "easeOut" } });
  });

  const zoneItems = unionBy(openItems, exitingItems, ({ id }) => id).filter(
    ({ zoneId }) => !zone || zoneId === zone.id,
  );
  const isAssignedToUser = (flag: Flag): boolean =>
    flag.assignedByName !== null && getClaimantId(flag, nowMs) === userId;
  const items = partition(sortFlags(zoneItems, order, measureDistance), isAssignedToUser).flat();
  useMovedCardGuard(items);

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      onRefresh={syncNow}
      ListHeaderComponent={
        <>
          <SyncNotice />
          <NotificationNotice />
        </>
      }
      ListFooterComponent={LocationNotice}
      ListFooterComponentStyle={styles.listFooter}
      ListEmptyComponent={
        <QueueEmptyState
          icon="check-circle"
          tone="success"
          title={openItems.length === 0 ? "Queue clear" : "None in this zone"}
          message={`No vehicles are flagged in ${zone?.name ?? "your zones"}.`}
        />
      }
      renderItem={({ item }) => (
        <CardTransition isExiting={!openItems.includes(item)}>
          <TapGroupContext value={item.id}>
            <QueueCard
              item={item}
              distanceText={formatItemDistance(item, measureDistance(item))}
              isOverdue={isFlagOverdue(item, nowMs)}
              ageText={formatAge(item.flaggedAt, nowMs)}
            />
          </TapGroupContext>
        </CardTransition>
      )}
    />
  );
}

// Lets the last card's buttons scroll above two Undo toasts.
const styles = StyleSheet.create({ listFooter: { paddingBottom: 140 } });
