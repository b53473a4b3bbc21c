import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useTeamReport } from "@/hooks/reports/useReport";
import { TEAM_FIGURES } from "@shared/format/patrolReports";
import type { TeamMember } from "@shared/schemas/patrolReports";

import { EmptyReport, ReportContent, type ReportProps } from "./ReportContent";

const PAGE_SIZE = 20;

function MemberCard({ member }: { member: TeamMember }): ReactNode {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate("AgentTimeline", { agentId: member.id, agentName: member.name })
      }
    >
      <Row gap="md">
        <Avatar name={member.name} tone="primary" />
        <Column isFlexible>
          <Text variant="bodyStrong">{member.name}</Text>
        </Column>
        <Icon name="chevron-right" colour="foregroundMuted" />
      </Row>
      <Row align="flex-start">
        {Object.entries(TEAM_FIGURES).map(([label, formatFigure]) => (
          <Column key={label} isFlexible>
            <Text variant="bodyStrong">{formatFigure(member)}</Text>
            <Text variant="caption" colour="foregroundMuted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function TeamReport({ filter }: ReportProps): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <ReportContent query={useTeamReport(filter)}>
      {({ items }) => (
        <>
          {items.length === 0 && <EmptyReport title="No work found" filter={filter} />}
          {items.slice(0, shownCount).map((member) => (
            <MemberCard key={member.id} member={member} />
          ))}
          {items.length > shownCount && (
            <Button
              label="Show more"
              variant="secondary"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </ReportContent>
  );
}
