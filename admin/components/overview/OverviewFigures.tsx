import { Anchor, SimpleGrid, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Overview } from "@shared/schemas/console/overview";

const FIGURES: { countName: keyof Overview; label: string; path: string }[] = [
  { countName: "openFlagCount", label: "Open flags", path: "/flags" },
  { countName: "agentCount", label: "Patrol staff", path: "/staff" },
  { countName: "zoneCount", label: "Zones", path: "/zones" },
  { countName: "permitCount", label: "Unexpired permits", path: "/permits" },
];

export function OverviewFigures({ overview }: { overview: Overview }): ReactNode {
  return (
    <SimpleGrid
      cols={{ base: 2, sm: FIGURES.length }}
      p={{ base: "lg", xs: "xl" }}
      spacing={0}
      verticalSpacing="md"
      bdrs={20}
      bg="var(--hero)"
    >
      {FIGURES.map(({ countName, label, path }) => (
        <Anchor key={countName} component={Link} to={path} c="var(--on-hero)">
          <Text fz={{ base: 28, xs: 40 }} fw={700} lh={1.2}>
            {overview[countName].toLocaleString("en")}
          </Text>
          <Text className="section-label" c="var(--on-hero-muted)">
            {label}
          </Text>
        </Anchor>
      ))}
    </SimpleGrid>
  );
}
