import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { VerdictBadge } from "@/components/checks/VerdictBadge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useResolveItem } from "@/hooks/queue/useResolveItem";
import { joinDetails } from "@shared/format/text";
import type { Flag } from "@shared/schemas/queue";

import { ClaimRow } from "./ClaimRow";
import { VehicleActivity } from "./VehicleActivity";

interface QueueCardProps {
  item: Flag;
  distanceText: string | null;
  ageText: string;
  isOverdue: boolean;
}

/** Memoised, because the list calls `renderItem` for every visible card when one is resolved. */
export const QueueCard = memo(function QueueCard({
  item,
  distanceText,
  ageText,
  isOverdue,
}: QueueCardProps): ReactNode {
  const { warning } = usePalette();
  const navigation = useNavigation();
  const resolveItem = useResolveItem(item);
  const { id, plate, zoneId, zoneName, reason } = item;

  return (
    <Card style={isOverdue && { borderColor: warning }}>
      <SpringPressable
        accessibilityHint="Opens the flag"
        onPress={() => navigation.navigate("Flag", { queueItemId: id })}
        style={styles.summary}
      >
        <Row canWrap justify="space-between">
          <PlateBadge plate={plate} />
          <VerdictBadge plate={plate} zoneId={zoneId} />
        </Row>
        <Column>
          <Text variant="bodyStrong" numberOfLines={2}>
            {reason}
          </Text>
          <Text variant="detail" colour="foregroundMuted">
            {joinDetails(zoneName, distanceText, ageText)}
            {isOverdue && (
              <Text variant="detailStrong" colour="warning">
                {" "}
                · Overdue
              </Text>
            )}
          </Text>
          <VehicleActivity item={item} />
        </Column>
      </SpringPressable>
      <ClaimRow item={item} />
      <Row canWrap style={styles.actions}>
        <Button
          label="Charge"
          accessibilityLabel={`Charge ${plate}`}
          size="small"
          flexGrow={2}
          onPress={() => resolveItem("charged")}
        />
        <Button
          label="Gone"
          accessibilityLabel={`Mark ${plate} as gone`}
          variant="secondary"
          size="small"
          flexGrow={3}
          onPress={() => resolveItem("gone")}
        />
        <Button
          label="Authorised"
          accessibilityLabel={`Mark ${plate} as authorised`}
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={() => resolveItem("authorised")}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  // The widest gap with which the buttons fit in one row on a 320-point screen.
  actions: { gap: 7 },
});
