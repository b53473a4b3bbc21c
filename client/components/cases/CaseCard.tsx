import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import type { CaseSummary } from "@/lib/cases/caseRequests";
import { formatViolation } from "@shared/format/charge";
import { formatMoney } from "@shared/format/money";
import { REVIEW_REASON_LABELS } from "@shared/format/review";
import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";

import { CASE_STATUS_APPEARANCES } from "./caseAppearances";
import { Quotation } from "./Quotation";

interface CardContent {
  title: string;
  quotedText: string | null;
  openedAt: string;
}

function getCardContent(summary: CaseSummary): CardContent {
  if ("reason" in summary) {
    const { reason, detail, openedAt } = summary;
    return { title: REVIEW_REASON_LABELS[reason], quotedText: detail, openedAt };
  }
  const { charge, statement, submittedAt } = summary;
  return { title: formatViolation(charge), quotedText: statement, openedAt: submittedAt };
}

interface CaseCardProps {
  summary: CaseSummary;
  nowMs: number;
  onPress: () => void;
}

export function CaseCard({ summary, nowMs, onPress }: CaseCardProps): ReactNode {
  const { charge, status, decidedAt, decidedByName } = summary;
  const { title, quotedText, openedAt } = getCardContent(summary);

  return (
    <Card onPress={onPress}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={charge.plate} />
        <Text variant="title">{formatMoney(charge.amountMinor, charge.currency)}</Text>
      </Row>
      <Column>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" colour="foregroundMuted">
          {joinDetails(charge.zoneName, charge.agentName)}
        </Text>
      </Column>
      {quotedText !== null && <Quotation text={quotedText} isExcerpt />}
      <Row canWrap justify="space-between">
        <Badge {...CASE_STATUS_APPEARANCES[status]} />
        <Text variant="detail" colour="foregroundMuted">
          {joinDetails(decidedByName, formatAge(decidedAt ?? openedAt, nowMs))}
        </Text>
      </Row>
    </Card>
  );
}
