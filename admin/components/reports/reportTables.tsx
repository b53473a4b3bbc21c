import { Group, Stack, Text, ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";

import {
  type CoverageCell,
  describeCoverage,
  formatVisitTarget,
  listCoverageCells,
  TEAM_FIGURES,
} from "@shared/format/patrolReports";
import { formatDay } from "@shared/format/time";
import type { Coverage, TeamMember } from "@shared/schemas/patrolReports";

import type { Tone } from "../../theme/theme";
import { MutedText } from "../table/cells";
import { type Column, ItemTable } from "../table/ItemTable";
import { DetailText } from "../ui/DetailText";

const CELL_TONES: Record<CoverageCell["state"], Tone> = {
  met: "success",
  short: "warning",
  missed: "danger",
  due: "primary",
  none: "muted",
};

export function CoverageGrid({ coverage }: { coverage: Coverage }): ReactNode {
  return (
    <>
      <DetailText {...describeCoverage(coverage)} />
      {coverage.zones.map((zone) => (
        <Stack key={zone.zoneId} gap={6} style={{ breakInside: "avoid" }}>
          <Text fw={600}>
            {zone.zoneName} <MutedText>· {formatVisitTarget(zone)}</MutedText>
          </Text>
          <Group gap={4}>
            {listCoverageCells(coverage, zone).map(({ day, text, state }) => (
              <Stack key={day} gap={0} w={52} align="center">
                <Text size="xs" c="dimmed">
                  {formatDay(day, "d MMM")}
                </Text>
                <ThemeIcon
                  variant="light"
                  color={CELL_TONES[state]}
                  w="100%"
                  h={32}
                  fz="sm"
                  fw={600}
                >
                  {text}
                </ThemeIcon>
              </Stack>
            ))}
          </Group>
        </Stack>
      ))}
    </>
  );
}

const TEAM_COLUMNS: Column<TeamMember>[] = [
  { header: "Officer", renderCell: ({ name }) => <DetailText title={name} /> },
  ...Object.entries(TEAM_FIGURES).map(([header, renderCell]) => ({
    header,
    renderCell,
    align: "right" as const,
  })),
];

export function TeamTable({ members }: { members: TeamMember[] }): ReactNode {
  if (members.length === 0) return <MutedText>Nobody worked in this period.</MutedText>;
  return <ItemTable label="Officers" columns={TEAM_COLUMNS} items={members} />;
}
