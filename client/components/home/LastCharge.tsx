import type { ReactNode } from "react";

import { ChargeCard } from "@/components/charges/ChargeCard";
import { Section } from "@/components/ui/Section";
import { useTodayCharges } from "@/hooks/charges/useTodayCharges";

/** The charge that an officer is most likely to reprint or be asked about. */
export function LastCharge(): ReactNode {
  const [lastCharge] = useTodayCharges();
  if (!lastCharge) return null;
  return (
    <Section title="Last charge today">
      <ChargeCard charge={lastCharge} />
    </Section>
  );
}
