import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { joinDetails } from "@shared/format/text";
import type { QueueItem } from "@shared/schemas/queue";

import { getResolutionAppearance } from "./outcomeAppearance";
import { useResolutionSummary } from "../../hooks/queue/useResolutionSummary";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { PlateBadge } from "../ui/PlateBadge";
import { Text } from "../ui/Text";

export function ResolvedCard({ item }: { item: QueueItem }): ReactNode {
  const navigation = useNavigation();
  const resolutionSummary = useResolutionSummary(item);

  return (
    <Card onPress={() => navigation.navigate("QueueItem", { queueItemId: item.id })}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={item.plate} />
        <Badge {...getResolutionAppearance(item)} />
      </Row>
      <Column>
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.reason}
        </Text>
        <Text variant="detail" colour="foregroundMuted">
          {joinDetails(item.zoneName, resolutionSummary)}
        </Text>
      </Column>
    </Card>
  );
}
