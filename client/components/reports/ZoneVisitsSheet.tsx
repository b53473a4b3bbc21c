import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useZoneVisits } from "@/hooks/reports/useReport";
import { joinDetails } from "@shared/format/text";
import { formatDay, formatTime } from "@shared/format/time";
import type { ZoneCoverage } from "@shared/schemas/patrolReports";

import { ReportContent } from "./ReportContent";

export interface ZoneDay {
  zone: ZoneCoverage;
  day: string;
}

/** The visits behind one cell of the coverage report. Each opens its timeline. */
export function ZoneVisitsSheet({
  zone,
  day,
  onClose,
}: ZoneDay & { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;

  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="title">
        {joinDetails(zone.zoneName, formatDay(day))}
      </Text>
      <ReportContent query={useZoneVisits(zone.zoneId, day)}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="map"
              title="No visits"
              message="A visit is 5 minutes in the zone, or any check, charge or pin there."
              isCompact
            />
          ) : (
            items.map(({ agentId, agentName, startedAt, endedAt, isControlled }) => (
              <ListRow
                key={agentId + startedAt}
                icon="log-in"
                tone={isControlled ? "primary" : "foregroundMuted"}
                title={agentName}
                subtitle={joinDetails(
                  `${formatTime(startedAt, timeZone)}–${formatTime(endedAt, timeZone)}`,
                  !isControlled && "Outside controlled hours",
                )}
                onPress={() =>
                  navigation.navigate("AgentTimeline", { agentId, agentName, at: startedAt })
                }
              />
            ))
          )
        }
      </ReportContent>
    </Sheet>
  );
}
