import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/sync/useReferenceData";
import { joinDetails } from "@shared/format/text";

function ZoneBadges(): ReactNode {
  const { user } = useProfile();
  const { zones } = useReferenceData();

  if (user.role === "supervisor") return <Badge icon="map" tone="primary" label="All zones" />;
  if (user.zoneIds.length === 0) {
    return <Badge icon="map" tone="warning" label="No zones assigned" />;
  }
  return zones.map((zone) => <Badge key={zone.id} tone="primary" label={zone.name} />);
}

export function ProfileCard(): ReactNode {
  const { user, operator } = useProfile();
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={user.name} size={60} />
        <Column isFlexible>
          <Text variant="title">{user.name}</Text>
          <Text variant="detail" colour="foregroundMuted">
            {joinDetails(user.role === "supervisor" ? "Supervisor" : "Officer", operator.name)}
          </Text>
          <Text variant="detail" colour="foregroundMuted" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
      <Row canWrap>
        <ZoneBadges />
      </Row>
    </Card>
  );
}
