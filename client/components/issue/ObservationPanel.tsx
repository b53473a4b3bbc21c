import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ObservationRow } from "@/components/observations/ObservationRow";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { getTint, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { getRequiredMs } from "@/lib/observations/activeObservations";
import { formatDuration } from "@shared/format/time";

/** The observation that the chosen code needs. Absent for a code that needs none. */
export function ObservationPanel({ flow }: { flow: IssueFlow }): ReactNode {
  const backgroundColor = getTint(usePalette(), "primary");
  const { observationRequirement: requirement, violationCode } = flow;
  if (!requirement || !violationCode) return null;

  if (requirement.status === "not_started") {
    return (
      <Card>
        <ListRow
          icon="clock"
          tone="warning"
          title={`Observe for ${formatDuration(getRequiredMs(violationCode))} first`}
          subtitle="The countdown also shows on Home, for every officer in this zone."
        />
      </Card>
    );
  }

  const { status, observation, remainingMs } = requirement;
  const isConfirmed = status === "met";
  const toggleConfirmation = (): void =>
    flow.updateDraft({ confirmedObservationId: isConfirmed ? null : observation.id });

  return (
    <Card>
      <ObservationRow observation={observation} remainingMs={remainingMs} />
      {status === "running" ? (
        <Text variant="detail" colour="foregroundMuted">
          You can take photos now, and issue when the time is up.
        </Text>
      ) : (
        <SpringPressable role="checkbox" aria-checked={isConfirmed} onPress={toggleConfirmation}>
          <Row gap="md" style={[styles.confirmation, { backgroundColor }]}>
            <Icon name={isConfirmed ? "check-square" : "square"} size={24} colour="primary" />
            <Text variant="bodyStrong">The vehicle has not moved</Text>
          </Row>
        </SpringPressable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  confirmation: { minHeight: MIN_TOUCH_SIZE, padding: SPACE.md, borderRadius: RADIUS.tile },
});
