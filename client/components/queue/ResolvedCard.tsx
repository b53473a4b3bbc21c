import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useResolutionSummary } from "@/hooks/queue/useResolutionSummary";
import { joinDetails } from "@shared/format/text";
import type { Flag } from "@shared/schemas/queue";

import { getResolutionAppearance } from "./outcomeAppearance";

export function ResolvedCard({ item }: { item: Flag }): ReactNode {
  const navigation = useNavigation();
  const resolutionSummary = useResolutionSummary(item);

  return (
    <Card onPress={() => navigation.navigate("Flag", { queueItemId: item.id })}>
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
