import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { formatChargeAmount, formatChargeStatus, formatViolation } from "@shared/format/charge";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDate, formatDateTime, formatDay } from "@shared/format/time";
import { formatReference } from "@shared/rules/chargeReference";
import { isActive } from "@shared/rules/chargeState";
import { getLocalDay } from "@shared/rules/time";
import type { VehicleCharge, VehicleRecords } from "@shared/schemas/vehicles";

function EarlierChargeRow({ charge }: { charge: VehicleCharge }): ReactNode {
  const { timeZone } = useProfile().operator;
  const navigation = useNavigation();
  const borderColor = usePalette().outline;
  return (
    <SpringPressable onPress={() => navigation.navigate("ChargeDetail", { chargeId: charge.id })}>
      <Row gap="md" align="flex-start" style={[styles.charge, { borderColor }]}>
        <Column isFlexible>
          <Text variant="detailStrong" numberOfLines={2}>
            {formatViolation(charge)}
          </Text>
          <Text variant="detail" colour="foregroundMuted">
            {joinDetails(formatDateTime(charge.issuedAt, timeZone), charge.zoneName)}
          </Text>
          <Text variant="detail" colour="primary">
            {formatReference(charge.reference)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="detailStrong">{formatChargeAmount(charge)}</Text>
          <Text variant="detail" colour="foregroundMuted">
            {formatChargeStatus(charge)}
          </Text>
        </Column>
      </Row>
    </SpringPressable>
  );
}

function WarningRow({ warning }: { warning: VehicleCharge }): ReactNode {
  const navigation = useNavigation();
  const day = getLocalDay(warning.issuedAt, useProfile().operator.timeZone);

  return (
    <ListRow
      icon="alert-triangle"
      tone="warning"
      title={`Warned on ${formatDay(day, "d MMMM yyyy")}`}
      subtitle={joinDetails(warning.violationDescription, warning.zoneName)}
      onPress={() => navigation.navigate("ChargeDetail", { chargeId: warning.id })}
    />
  );
}

function OverdueRow({ overdueCount }: { overdueCount: number }): ReactNode {
  const { overdueThreshold, overdueInstruction } = useProfile().operator;
  if (overdueCount === 0) return null;

  return (
    <ListRow
      icon="alert-octagon"
      tone="danger"
      title={formatCount(overdueCount, "overdue charge")}
      subtitle={overdueCount >= overdueThreshold ? overdueInstruction || undefined : undefined}
    />
  );
}

/** The count of a plate's charges, which expands to the most recent ones. */
export function EarlierCharges({ records }: { records: VehicleRecords }): ReactNode {
  const { timeZone } = useProfile().operator;
  const [isExpanded, setIsExpanded] = useState(false);
  const { charges, chargeCount } = records;
  const [lastCharge] = charges;
  if (!lastCharge) return null;

  const warning = charges.find((charge) => charge.kind === "warning" && isActive(charge));
  if (warning && chargeCount === 1) return <WarningRow warning={warning} />;

  return (
    <>
      <OverdueRow overdueCount={records.overdueCount} />
      {warning && <WarningRow warning={warning} />}
      <SpringPressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="file-text"
          tone="warning"
          title={formatCount(chargeCount, warning ? "earlier notice" : "earlier charge")}
          subtitle={`Last on ${formatDate(lastCharge.issuedAt, timeZone)}`}
          trailing={
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} colour="foregroundMuted" />
          }
        />
      </SpringPressable>
      {isExpanded && charges.map((charge) => <EarlierChargeRow key={charge.id} charge={charge} />)}
    </>
  );
}

const styles = StyleSheet.create({ charge: { paddingTop: SPACE.md, borderTopWidth: 1 } });
