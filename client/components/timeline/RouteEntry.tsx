import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import { joinDetails } from "@shared/format/text";

import { EntryLayout } from "./EntryLayout";

/** An entry in two lines, so that the route's panel does not grow over the map. */
export function RouteEntry({ entry }: { entry: TimelineEntry }): ReactNode {
  const navigation = useNavigation();
  const { title, subtitle, plate, badges = [], chargeId } = entry;
  const content = (
    <EntryLayout entry={entry}>
      <Row justify="space-between">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        {chargeId !== undefined && <Icon name="chevron-right" colour="foregroundMuted" />}
      </Row>
      <Row>
        {plate !== undefined && <PlateBadge plate={plate} size="small" />}
        <Text variant="detail" colour="foregroundMuted" numberOfLines={1}>
          {joinDetails(...badges.map(({ label }) => label), subtitle)}
        </Text>
      </Row>
    </EntryLayout>
  );

  if (chargeId === undefined) return content;
  return (
    <SpringPressable
      accessibilityHint="Opens the charge"
      onPress={() => navigation.navigate("ChargeDetail", { chargeId })}
    >
      {content}
    </SpringPressable>
  );
}
