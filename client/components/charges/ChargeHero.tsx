import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { formatChargeAmount } from "@shared/format/charge";
import { formatMoney } from "@shared/format/money";
import { formatCount } from "@shared/format/text";
import { type ChargeState, isActive, isPayable } from "@shared/rules/chargeState";
import { getDiscount } from "@shared/rules/discount";
import type { Charge } from "@shared/schemas/charges";

/** A longer plate in the large size leaves no room for the amounts beside it. */
const LARGE_PLATE_MAX_LENGTH = 8;

type HeroCharge = ChargeState &
  Pick<
    Charge,
    "plate" | "amountMinor" | "currency" | "discountPercent" | "discountDays" | "issuedAt"
  >;

/** `£42.00 within 14 days`, or null for a payable charge without a discount. */
function formatPaymentTerms(charge: HeroCharge, timeZone: string): string | null {
  if (charge.isSuspended) return "On hold";
  if (!isPayable(charge)) return "Nothing to pay";
  const discount = getDiscount(charge, timeZone);
  if (!discount || charge.discountDays === null) return null;
  const amount = formatMoney(discount.amountMinor, charge.currency);
  return `${amount} within ${formatCount(charge.discountDays, "day")}`;
}

export function ChargeHero({ charge }: { charge: HeroCharge }): ReactNode {
  const { plate } = charge;
  const terms = formatPaymentTerms(charge, useProfile().operator.timeZone);
  const hasLargePlate = !useIsNarrowWindow() && plate.length <= LARGE_PLATE_MAX_LENGTH;
  const termsText = terms !== null && (
    <Text variant="detail" colour="onHeroMuted" align="right">
      {terms}
    </Text>
  );

  return (
    <HeroCard style={styles.card}>
      <Row canWrap>
        <PlateBadge plate={plate} size={hasLargePlate ? "large" : "medium"} />
        <Column align="flex-end" style={styles.amounts}>
          <Text variant="display" colour="onHero" style={!isActive(charge) && styles.cancelled}>
            {formatChargeAmount(charge)}
          </Text>
          {hasLargePlate && termsText}
        </Column>
      </Row>
      {!hasLargePlate && termsText}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  amounts: { flexGrow: 1 },
  cancelled: { textDecorationLine: "line-through" },
});
