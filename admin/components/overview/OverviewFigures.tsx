import { Anchor, SimpleGrid, Text } from "@mantine/core";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { formatMoney } from "@shared/format/money";
import type { Operator } from "@shared/schemas/accounts";
import { type Overview, OVERVIEW_DAY_COUNT } from "@shared/schemas/console/overview";

import { useSession } from "../../hooks/useSession";

interface Figure {
  label: string;
  value: string | number;
  path: string;
}

function listSetupFigures(overview: Overview): Figure[] {
  return [
    { label: "Open flags", value: overview.openFlagCount, path: "/flags" },
    { label: "Patrol staff", value: overview.agentCount, path: "/staff" },
    { label: "Zones", value: overview.zoneCount, path: "/zones" },
    { label: "Unexpired permits", value: overview.permitCount, path: "/permits" },
  ];
}

function listOperationFigures(
  { days, openDisputeCount, openFlagCount }: Overview,
  { currency, paymentsRecordedFrom }: Operator,
): Figure[] {
  const formatTotal = (name: "paidMinor" | "outstandingMinor"): string =>
    formatMoney(
      sumBy(days, (day) => day[name]),
      currency,
    );
  const paymentFigures = [
    { label: "Paid on these", value: formatTotal("paidMinor"), path: "/charges?condition=paid" },
    {
      label: "Outstanding, at full rate",
      value: formatTotal("outstandingMinor"),
      path: "/charges?condition=unpaid",
    },
  ];

  return [
    {
      label: `Issued in ${OVERVIEW_DAY_COUNT} days`,
      value: sumBy(days, (day) => day.chargeCount),
      path: "/charges",
    },
    ...(paymentsRecordedFrom
      ? paymentFigures
      : [{ label: "Open flags", value: openFlagCount, path: "/flags" }]),
    { label: "Disputes waiting", value: openDisputeCount, path: "/charges?status=disputed" },
  ];
}

export function OverviewFigures({
  overview,
  isOperating,
}: {
  overview: Overview;
  isOperating: boolean;
}): ReactNode {
  const { operator } = useSession();
  const figures = isOperating
    ? listOperationFigures(overview, operator)
    : listSetupFigures(overview);

  return (
    <SimpleGrid
      cols={{ base: 2, md: figures.length }}
      p={{ base: "lg", xs: "xl" }}
      spacing="xs"
      verticalSpacing="md"
      bdrs={20}
      bg="var(--hero)"
    >
      {figures.map(({ label, value, path }) => (
        <Anchor key={label} component={Link} to={path} c="var(--on-hero)">
          <Text fz={{ base: 22, xs: 28, lg: 36 }} fw={700} lh={1.2}>
            {value.toLocaleString("en")}
          </Text>
          <Text className="section-label" c="var(--on-hero-muted)">
            {label}
          </Text>
        </Anchor>
      ))}
    </SimpleGrid>
  );
}
