import { Anchor, Box, Flex, Group, Text, Tooltip } from "@mantine/core";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { formatMoney } from "@shared/format/money";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDay } from "@shared/format/time";
import { addCalendarDays, getLocalDay } from "@shared/rules/time";
import { type Overview, OVERVIEW_DAY_COUNT } from "@shared/schemas/console/overview";

import { hasRetentionPeriod } from "./SetupChecklist";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { MutedText } from "../table/cells";
import { SectionCard } from "../ui/SectionCard";

const CHART_HEIGHT = 220;

/** A bar for each day, which opens that day's charges. */
export function DailyCharges({ days }: Pick<Overview, "days">): ReactNode {
  const { operator } = useSession();
  const today = getLocalDay(useNow(), operator.timeZone);
  const firstDay = addCalendarDays(today, 1 - OVERVIEW_DAY_COUNT);
  const maxCount = Math.max(1, ...days.map(({ chargeCount }) => chargeCount));

  function renderBar(day: string): ReactNode {
    const {
      chargeCount = 0,
      paidMinor = 0,
      outstandingMinor = 0,
    } = days.find((totals) => totals.day === day) ?? {};
    const label = joinDetails(
      formatDay(day),
      formatCount(chargeCount, "charge"),
      operator.paymentsRecordedFrom &&
        `${formatMoney(paidMinor, operator.currency)} paid, ${formatMoney(outstandingMinor, operator.currency)} outstanding at full rate`,
    );

    return (
      <Tooltip key={day} label={label}>
        <Flex
          component={Link}
          to={`/charges?from=${day}&to=${day}`}
          aria-label={label}
          flex={1}
          align="flex-end"
        >
          <Box
            w="100%"
            h={`${(100 * chargeCount) / maxCount}%`}
            mih={3}
            bdrs={3}
            bg={chargeCount > 0 ? "primary" : "var(--outline)"}
          />
        </Flex>
      </Tooltip>
    );
  }

  return (
    <SectionCard
      title="Charges by day"
      accessory={
        <Text size="sm" c="dimmed">
          Busiest day: {maxCount}
        </Text>
      }
    >
      <Flex h={CHART_HEIGHT} gap={3}>
        {range(OVERVIEW_DAY_COUNT).map((offset) => renderBar(addCalendarDays(firstDay, offset)))}
      </Flex>
      <Group justify="space-between" fz="sm" mt={-8}>
        <MutedText>{formatDay(firstDay)}</MutedText>
        <MutedText>Today</MutedText>
      </Group>
      {!hasRetentionPeriod(operator) && (
        <Text size="sm" c="dimmed">
          Records are kept for ever until you{" "}
          <Anchor component={Link} to="/settings" inherit underline="always">
            choose how long to keep them
          </Anchor>
          .
        </Text>
      )}
    </SectionCard>
  );
}
