import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import type { ScreenProps } from "@/navigation/routes";
import { SERVICE_METHOD_LABELS } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import { isPrintable } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

import { SERVICE_OPTIONS } from "./serviceOptions";

function ServiceRow({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { user, operator } = useProfile();
  const { service } = charge;
  const canRecord = charge.agentId === user.id && isPrintable(charge);
  const onPress = canRecord
    ? () => navigation.navigate("Service", { chargeId: charge.id })
    : undefined;

  if (!service) {
    return (
      <ListRow
        icon="help-circle"
        tone={canRecord ? "warning" : "foregroundMuted"}
        title="Service not recorded"
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      {...(service.method !== "unknown" && SERVICE_OPTIONS[service.method])}
      title={SERVICE_METHOD_LABELS[service.method]}
      subtitle={formatDateTime(service.at, operator.timeZone)}
      onPress={onPress}
    />
  );
}

/** What happened after issue: service, corrections and notes. `children` are further rows. */
export function ChargeFollowUp({
  charge,
  children,
}: {
  charge: Charge;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation<ScreenProps<"ChargeDetail">["navigation"]>();
  const {
    user,
    operator: { timeZone },
  } = useProfile();
  const { agentId, agentName, issuedAt } = charge;
  const renderLink = (title: string, chargeId: string | null | undefined): ReactNode =>
    chargeId && (
      <ListRow
        icon="link"
        tone="foregroundMuted"
        title={title}
        onPress={() => navigation.push("ChargeDetail", { chargeId })}
      />
    );

  return (
    <Section title="Service and notes">
      <Card>
        <ServiceRow charge={charge} />
        {renderLink("Corrects an earlier charge", charge.replacesChargeId)}
        {renderLink("See its correction", charge.replacedByChargeId)}
        {(user.role === "supervisor" || user.id === agentId) && (
          <ListRow
            icon="map"
            tone="foregroundMuted"
            title="See it on the timeline"
            onPress={() => navigation.push("AgentTimeline", { agentId, agentName, at: issuedAt })}
          />
        )}
        {charge.addedNotes.map(({ id, text, userName, at }) => (
          <Column key={id} gap="xxs">
            <Text variant="detailStrong" colour="foregroundMuted">
              {joinDetails(userName, formatDateTime(at, timeZone))}
            </Text>
            <Text>{text}</Text>
          </Column>
        ))}
        {children}
      </Card>
    </Section>
  );
}
