import { groupBy, orderBy } from "es-toolkit";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { ShareBars } from "@/components/ui/ShareBars";
import { formatCount } from "@shared/format/text";
import type { Charge } from "@shared/schemas/charges";

export function ChargesByZone({ charges }: { charges: Charge[] }): ReactNode {
  if (charges.length === 0) return null;

  const chargesByZoneName = groupBy(charges, (charge) => charge.zoneName);
  const shares = Object.entries(chargesByZoneName).map(([zoneName, { length }]) => ({
    key: zoneName,
    label: zoneName,
    value: length,
    valueLabel: formatCount(length, "charge"),
  }));

  return (
    <Section title="Charges by zone">
      <Card>
        <ShareBars shares={orderBy(shares, ["value"], ["desc"])} />
      </Card>
    </Section>
  );
}
