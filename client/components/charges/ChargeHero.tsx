import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { HeroCard } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { formatMoney } from "@shared/format/money";
import { formatCount } from "@shared/format/text";
import { getDiscount } from "@shared/rules/discount";
import type { ChargeNotice } from "@shared/schemas/charges";

/** On a narrower screen, a large plate leaves no room for the amounts beside it. */
const LARGE_PLATE_MIN_SCREEN_WIDTH = 360;

interface ChargeHeroProps {
  charge: Pick<
    ChargeNotice,
    "plate" | "amountMinor" | "currency" | "discountPercent" | "discountDays" | "issuedAt"
  >;
}

export function ChargeHero({ charge }: ChargeHeroProps): ReactNode {
  const { plate, amountMinor, currency, discountDays } = charge;
  const discount = getDiscount(charge, useProfile().operator.timeZone);
  const plateSize = useSafeAreaFrame().width < LARGE_PLATE_MIN_SCREEN_WIDTH ? "medium" : "large";

  return (
    <HeroCard>
      <Row canWrap>
        <PlateBadge plate={plate} size={plateSize} />
        <Column align="flex-end" style={styles.amounts}>
          <Text variant="display" colour="onHero">
            {formatMoney(amountMinor, currency)}
          </Text>
          {discount && discountDays !== null && (
            <Text variant="detail" colour="onHeroMuted">
              {formatMoney(discount.amountMinor, currency)} within{" "}
              {formatCount(discountDays, "day")}
            </Text>
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ amounts: { flexGrow: 1 } });
