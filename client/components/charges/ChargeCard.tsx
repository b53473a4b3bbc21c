import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { formatChargeAmount, formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import { formatReference } from "@shared/rules/chargeReference";
import type { Charge } from "@shared/schemas/charges";

import { ChargeStateRow } from "./ChargeStateRow";

export function ChargeCard({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { user, operator } = useProfile();
  const time = formatTime(charge.issuedAt, operator.timeZone);

  return (
    <Card onPress={() => navigation.navigate("ChargeDetail", { chargeId: charge.id })}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={charge.plate} />
        <Text variant="title">{formatChargeAmount(charge)}</Text>
      </Row>
      <Column>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatViolation(charge)}
        </Text>
        <Row canWrap justify="space-between" style={styles.details}>
          <Text variant="detail" colour="foregroundMuted">
            {joinDetails(time, charge.zoneName, charge.agentId !== user.id && charge.agentName)}
          </Text>
          <Text variant="detail" colour="foregroundMuted">
            {formatReference(charge.reference)}
          </Text>
        </Row>
      </Column>
      <ChargeStateRow charge={charge} />
    </Card>
  );
}

const styles = StyleSheet.create({ details: { rowGap: 0 } });
