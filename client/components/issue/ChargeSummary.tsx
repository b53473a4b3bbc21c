import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useNow } from "@/hooks/ui/useNow";
import { formatVehicleWithBodyType, formatViolationCode } from "@/lib/charges/chargeText";
import type { IssueStep } from "@/lib/issue/chargeDraft";
import { getObservedFrom } from "@/lib/issue/draftFacts";
import { formatLocation } from "@shared/format/charge";
import { formatObservationPeriod } from "@shared/format/observationPeriod";
import { describePosition } from "@shared/rules/chargePosition";
import { getChargeKind } from "@shared/rules/chargeState";
import { toTimestamp } from "@shared/rules/time";

interface SummaryRow {
  label: string;
  /** A row without a value is omitted. */
  value: string | null | undefined;
  step: IssueStep;
}

function listRows(flow: IssueFlow, nowMs: number, timeZone: string): SummaryRow[] {
  const { draft, violationCode, zone, fix, check, observationRequirement: requirement } = flow;
  const observedFrom = getObservedFrom(
    draft,
    requirement?.status === "met" ? requirement.observation : null,
    nowMs,
  );
  const times = {
    observedFrom,
    issuedAt: toTimestamp(Math.max(nowMs, Date.parse(observedFrom ?? "") || 0)),
  };
  const { colour } = draft;
  const vehicle =
    colour && formatVehicleWithBodyType({ ...draft, colour, model: draft.model.trim() });
  const violation = violationCode && formatViolationCode(violationCode);
  const overrideReason = check?.verdict === "authorised" ? draft.overrideReason.trim() : null;
  return [
    { label: "Vehicle", value: vehicle, step: "vehicle" },
    { label: "Violation", value: violation, step: "violation" },
    {
      label: "Zone",
      value: zone && formatLocation({ location: flow.location.trim(), zoneName: zone.name }),
      step: "violation",
    },
    { label: "Observed", value: formatObservationPeriod(times, timeZone), step: "violation" },
    {
      label: "Position",
      value: fix && describePosition({ ...times, ...fix, positionAt: fix.at }),
      step: "violation",
    },
    { label: "Notes", value: draft.notes.trim(), step: "violation" },
    { label: "Override", value: overrideReason, step: "plate" },
  ];
}

/** What the charge will say. Each part opens the step that changes it. */
export function ChargeSummary({ flow }: { flow: IssueFlow }): ReactNode {
  const { timeZone, discountPercent, discountDays } = useProfile().operator;
  const nowMs = useNow();
  const { draft, violationCode, updateDraft } = flow;

  return (
    <>
      {violationCode && (
        <SpringPressable
          accessibilityHint="Changes the plate"
          onPress={() => updateDraft({ step: "plate" })}
        >
          <ChargeHero
            charge={{
              plate: draft.plate,
              status: "issued",
              isSuspended: false,
              kind: draft.isWarning ? "warning" : getChargeKind(violationCode),
              amountMinor: violationCode.amountMinor,
              currency: violationCode.currency,
              discountPercent,
              discountDays,
              issuedAt: toTimestamp(nowMs),
            }}
          />
        </SpringPressable>
      )}
      <Card style={styles.card}>
        {listRows(flow, nowMs, timeZone).map(({ label, value, step }) =>
          value ? (
            <SpringPressable key={label} onPress={() => updateDraft({ step })}>
              <Row style={styles.row}>
                <Column isFlexible>
                  <DetailRow label={label} value={value} />
                </Column>
                <Icon name="chevron-right" size={16} colour="foregroundMuted" />
              </Row>
            </SpringPressable>
          ) : null,
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs, paddingRight: SPACE.md },
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm },
});
