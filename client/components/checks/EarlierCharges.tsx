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
import { CHARGE_STATUS_LABELS, formatViolation } from "@shared/format/charge";
import { formatMoney } from "@shared/format/money";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDate, formatDateTime } from "@shared/format/time";
import type { VehicleCharge, VehicleRecords } from "@shared/schemas/vehicles";

function EarlierChargeRow({ charge }: { charge: VehicleCharge }): ReactNode {
  const { timeZone } = useProfile().operator;
  const borderColor = usePalette().outline;
  return (
    <Row accessible gap="md" align="flex-start" style={[styles.charge, { borderColor }]}>
      <Column isFlexible>
        <Text variant="detailStrong" numberOfLines={2}>
          {formatViolation(charge)}
        </Text>
        <Text variant="detail" colour="foregroundMuted">
          {joinDetails(formatDateTime(charge.issuedAt, timeZone), charge.zoneName)}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="detailStrong">{formatMoney(charge.amountMinor, charge.currency)}</Text>
        <Text variant="detail" colour="foregroundMuted">
          {CHARGE_STATUS_LABELS[charge.status]}
        </Text>
      </Column>
    </Row>
  );
}

/** The count of a plate's charges, which expands to the most recent ones. */
export function EarlierCharges({ records }: { records: VehicleRecords }): ReactNode {
  const { timeZone } = useProfile().operator;
  const [isExpanded, setIsExpanded] = useState(false);
  const { charges, chargeCount } = records;
  const [lastCharge] = charges;
  if (!lastCharge) return null;

  return (
    <>
      <SpringPressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="file-text"
          tone="warning"
          title={formatCount(chargeCount, "earlier charge")}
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
