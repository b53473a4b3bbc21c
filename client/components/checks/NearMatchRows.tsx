import type { ReactNode } from "react";

import { Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useNow } from "@/hooks/ui/useNow";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

import { formatPermitTitle, formatWhitelistTitle } from "./recordRows";
import { formatPaidUntil } from "./verdictText";

export function NearMatchRows({ records }: { records: AuthorisationRecords }): ReactNode {
  const { timeZone } = useProfile().operator;
  const nowMs = useNow();
  const rows = [
    ...records.paymentSessions.map((payment) => ({
      ...payment,
      label: formatPaidUntil(payment, nowMs, timeZone),
    })),
    ...records.permits.map((permit) => ({ ...permit, label: formatPermitTitle(permit) })),
    ...records.whitelistEntries.map((entry) => ({ ...entry, label: formatWhitelistTitle(entry) })),
  ];

  return rows.map(({ id, plate, label }) => (
    <Row key={id} accessible canWrap>
      <PlateBadge plate={plate} size="small" />
      <Text variant="detailStrong">{label}</Text>
    </Row>
  ));
}
