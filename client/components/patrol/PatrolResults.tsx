import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatCheckSource } from "@/components/checks/verdictText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Section } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import type { PatrolResult } from "@/lib/patrol/patrolStore";
import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import type { Charge } from "@shared/schemas/charges";

import { DecisionCard } from "./DecisionCard";
import { CHARGED_TEXT, type DecisionText, describeDecision } from "./decisionText";

const MAX_LISTED_RESULT_COUNT = 3;

interface PatrolResultsProps {
  /** Newest first. */
  results: PatrolResult[];
  /** The charges of this patrol. */
  charges: Charge[];
  isTyping: boolean;
}

function formatDetail({ check, at, isRepeat }: PatrolResult, timeZone: string): string {
  if (isRepeat) return `Already checked at ${formatTime(at, timeZone)}`;
  const isUnverified = check.advisories.some(({ type }) => type === "unverified");
  return isUnverified ? formatCheckSource(check) : "Move to the next vehicle";
}

/** The last vehicle as a card, and those before it as a list. Each opens in Lookup. */
export function PatrolResults({ results, charges, isTyping }: PatrolResultsProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;
  const [lastResult, ...earlierResults] = results.slice(0, MAX_LISTED_RESULT_COUNT + 1);

  function describeResult(result: PatrolResult): DecisionText {
    const isCharged = charges.some(
      ({ plate, zoneId }) => plate === result.check.plate && zoneId === result.zoneId,
    );
    if (isCharged) return CHARGED_TEXT;
    const text = describeDecision(result, timeZone);
    // The officer has chosen to move on, so the vehicle no longer has a colour that calls for action.
    const title = joinDetails("Not charged", text.label);
    return result.decision.shouldStop ? { ...text, tone: "foregroundMuted", title } : text;
  }

  function openResult({ check: { plate }, zoneId }: PatrolResult): void {
    navigation.navigate("Lookup", { plate, zoneId });
  }

  if (!lastResult) {
    return (
      <Card>
        <ListRow
          icon={isTyping ? "type" : "camera"}
          title={isTyping ? "Type any three characters" : "Point the camera at each plate"}
          subtitle="Patrol stops only for a vehicle that needs you."
        />
      </Card>
    );
  }
  return (
    <>
      <SpringPressable accessibilityHint="Opens the vehicle" onPress={() => openResult(lastResult)}>
        <DecisionCard
          plate={lastResult.check.plate}
          text={describeResult(lastResult)}
          detail={formatDetail(lastResult, timeZone)}
        />
      </SpringPressable>
      {earlierResults.length > 0 && (
        <Section title="Just checked">
          <Card style={styles.list}>
            {earlierResults.map((result) => {
              const { tone, icon, label } = describeResult(result);
              return (
                <SpringPressable
                  key={result.check.plate + result.zoneId}
                  onPress={() => openResult(result)}
                >
                  <Row canWrap justify="space-between" style={styles.row}>
                    <PlateBadge plate={result.check.plate} size="small" />
                    <Badge tone={tone} icon={icon} label={label} />
                  </Row>
                </SpringPressable>
              );
            })}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: SPACE.xxs },
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: "center", paddingVertical: SPACE.xs },
});
