import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { List } from "@/components/ui/List";
import { SectionTitle } from "@/components/ui/Section";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useResolvedFlags } from "@/hooks/queue/useFlags";
import type { Zone } from "@shared/schemas/zones";

import { QueueEmptyState } from "./QueueEmptyState";
import { ResolvedCard } from "./ResolvedCard";

/** Lists today's resolutions in `zone`, or in every zone when it is undefined. */
export function ResolvedQueueList({ zone }: { zone: Zone | undefined }): ReactNode {
  const { syncNow } = useSession();
  const items = useResolvedFlags().filter(({ zoneId }) => !zone || zoneId === zone.id);

  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      onRefresh={syncNow}
      ListHeaderComponent={
        items.length > 0 ? <SectionTitle title={`${items.length} resolved today`} /> : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueueEmptyState
          icon="flag"
          title="Nothing resolved today"
          message={`Flags that anyone resolves in ${zone?.name ?? "your zones"} appear here.`}
        />
      }
      renderItem={({ item }) => <ResolvedCard item={item} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
