import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { getReviewStatus } from "@/lib/charges/chargeRules";
import { hasRefusedWrite } from "@/lib/charges/chargeSync";
import { describePaymentState, formatChargeStatus } from "@shared/format/charge";
import { REVIEW_STATUS_LABELS } from "@shared/format/review";
import { formatCount } from "@shared/format/text";
import { isActive } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

import { ChargeStatusBadge } from "./ChargeStatusBadge";
import { REVIEW_APPEARANCES } from "./reviewAppearances";

/** The status, review state, sync problem and print count of a charge. */
export function ChargeStateRow({ charge }: { charge: Charge }): ReactNode {
  const isRefused = hasRefusedWrite(charge.id, useOutboxItems());
  const reviewStatus = getReviewStatus(charge);
  const paymentState = describePaymentState(charge);
  const isStatusReplaced =
    reviewStatus === "cancelled" ||
    charge.replacedByChargeId !== null ||
    (isRefused && charge.status === "queued_offline");

  return (
    <Row canWrap>
      {!isStatusReplaced && <ChargeStatusBadge status={charge.status} />}
      {charge.replacedByChargeId !== null && (
        <Badge
          tone="foregroundMuted"
          icon="edit-2"
          label={isActive(charge) ? formatChargeStatus(charge) : "Replaced"}
        />
      )}
      {reviewStatus && (
        <Badge label={REVIEW_STATUS_LABELS[reviewStatus]} {...REVIEW_APPEARANCES[reviewStatus]} />
      )}
      {paymentState && <Badge {...paymentState} icon="credit-card" />}
      {isRefused && <Badge label="Couldn't sync" tone="danger" icon="alert-triangle" />}
      <Row gap="xs" style={styles.printCount}>
        <Icon name="printer" size={14} colour="foregroundMuted" />
        <Text variant="detail" colour="foregroundMuted">
          {charge.printCount === 0 ? "Not printed" : formatCount(charge.printCount, "print")}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ printCount: { marginLeft: "auto" } });
