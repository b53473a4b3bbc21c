import { groupBy } from "es-toolkit";
import type { ReactNode } from "react";

import { ObservationCard } from "@/components/observations/ObservationCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SectionTitle } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import { type ActiveObservation, isDue } from "@/lib/observations/activeObservations";
import { joinDetails } from "@shared/format/text";

type Entry =
  | { type: "zone"; id: string; title: string }
  | { type: "observation"; id: string; observation: ActiveObservation };

/** Puts a heading before the observations of each zone. The zone that is due first comes first. */
function buildEntries(observations: ActiveObservation[]): Entry[] {
  return Object.entries(groupBy(observations, ({ zoneId }) => zoneId)).flatMap(
    ([id, group]): Entry[] => [
      {
        type: "zone",
        id,
        title: joinDetails(
          group[0]?.zone.name,
          `${group.filter(isDue).length} of ${group.length} due`,
        ),
      },
      ...group.map((observation) => ({
        type: "observation" as const,
        id: observation.id,
        observation,
      })),
    ],
  );
}

export default function ObservationsScreen(): ReactNode {
  const { refreshItems } = useSession().observations;

  return (
    <ScreenFrame header={<StackHeader title="Observations" />}>
      <List
        data={buildEntries(useActiveObservations())}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === "zone" ? (
            <SectionTitle title={item.title} />
          ) : (
            <ObservationCard observation={item.observation} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="clock"
            title="Nothing under observation"
            message="Vehicles that you or a colleague are timing appear here."
          />
        }
        onRefresh={refreshItems}
      />
    </ScreenFrame>
  );
}
