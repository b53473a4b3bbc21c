import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";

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
      <Row gap="md" canWrap>
        <Avatar name={user.name} size={52} />
        <Column style={styles.name}>
          <Text variant="title">{user.name}</Text>
          <Text variant="detail" colour="foregroundMuted">
            {user.role === "supervisor" ? "Supervisor" : "Officer"}
          </Text>
        </Column>
      </Row>
      <Column>
        <Text variant="detailStrong">{operator.name}</Text>
        <Text variant="detail" colour="foregroundMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </Column>
      <Row canWrap>
        <ZoneBadges />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: "100%" } });
