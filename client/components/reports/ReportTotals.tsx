import type { ReactNode } from "react";

import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { CHARGE_STATUS_LABELS } from "@shared/format/charge";
import { type DayRange, formatDayRange } from "@shared/format/dayRange";
import { formatMoney } from "@shared/format/money";
import { formatCount } from "@shared/format/text";
import type { ReportSummary } from "@shared/schemas/reports";

const SHOWN_STATUSES = ["disputed", "upheld", "cancelled"] as const;

interface ReportTotalsProps {
  range: DayRange;
  summary: ReportSummary;
}

export function ReportTotals({ range, summary }: ReportTotalsProps): ReactNode {
  const { currency } = useProfile().operator;
  const amounts = summary.amounts.length > 0 ? summary.amounts : [{ currency, amountMinor: 0 }];
  const totalValue = amounts
    .map((amount) => formatMoney(amount.amountMinor, amount.currency))
    .join(" + ");

  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="label" colour="onHeroMuted">
          {formatDayRange(range)}
        </Text>
        <Text variant="display" colour="onHero">
          {formatCount(summary.chargeCount, "charge")}
        </Text>
        <Text colour="onHeroMuted">
          <Text variant="bodyStrong" colour="onHero">
            {totalValue}
          </Text>{" "}
          after cancellations
        </Text>
      </Column>
      <Row canWrap>
        {SHOWN_STATUSES.map((status) => (
          <HeroFigure
            key={status}
            label={CHARGE_STATUS_LABELS[status]}
            value={(summary.countsByStatus[status] ?? 0).toLocaleString("en")}
          />
        ))}
        {summary.warningCount > 0 && (
          <HeroFigure label="Warnings" value={summary.warningCount.toLocaleString("en")} />
        )}
      </Row>
    </HeroCard>
  );
}
