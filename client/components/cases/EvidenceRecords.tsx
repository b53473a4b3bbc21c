import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import {
  formatCoverage,
  formatRecordPeriod,
  formatRecordTitle,
  listLaterChanges,
} from "@shared/format/evidence";
import type { Charge } from "@shared/schemas/charges";
import type { CaseEvidence, EvidenceRecord } from "@shared/schemas/decisions";

const RECORD_ICONS: Record<EvidenceRecord["kind"], IconName> = {
  permit: "award",
  whitelist_entry: "shield",
  payment: "credit-card",
  unknown: "file",
};

function RecordRow({ record, charge }: { record: EvidenceRecord; charge: Charge }): ReactNode {
  const { timeZone } = useProfile().operator;
  const isNearMatch = record.plate !== charge.plate;
  const isCovered = record.coverage === "covered";
  const coveredTone = isNearMatch ? "warning" : "success";
  const tone: Tone = isCovered ? coveredTone : "danger";

  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={RECORD_ICONS[record.kind]} tone={tone} />
      <Column isFlexible gap="xxs">
        <Row canWrap justify="space-between">
          <Text variant="bodyStrong">{formatRecordTitle(record)}</Text>
          {isNearMatch && <PlateBadge plate={record.plate} size="small" />}
        </Row>
        <Text variant="detail" colour="foregroundMuted">
          {formatRecordPeriod(record, timeZone)}
        </Text>
        <Text variant="detailStrong" colour={tone}>
          {formatCoverage(record, charge)}
        </Text>
        {listLaterChanges(record, charge, timeZone).map(({ title, details }) => (
          <Column key={title} gap="xxs">
            <Text variant="detailStrong" colour="warning">
              {title}
            </Text>
            {details.map((detail) => (
              <Text key={detail} variant="detail" colour="foregroundMuted">
                {detail}
              </Text>
            ))}
          </Column>
        ))}
      </Column>
    </Row>
  );
}

export function EvidenceRecords({
  records,
  charge,
}: Pick<CaseEvidence, "records" | "charge">): ReactNode {
  const isPayment = ({ kind }: EvidenceRecord): boolean => kind === "payment";
  return (
    <Card>
      {records.map((record) => (
        <RecordRow key={record.id} record={record} charge={charge} />
      ))}
      {records.every(isPayment) && (
        <ListRow
          icon={RECORD_ICONS.permit}
          tone="foregroundMuted"
          title="No permit or whitelist entry"
          subtitle="For this plate or a similar one"
        />
      )}
      {!records.some(isPayment) && (
        <ListRow
          icon={RECORD_ICONS.payment}
          tone="foregroundMuted"
          title="No payment"
          subtitle="For this plate or a similar one"
        />
      )}
    </Card>
  );
}
