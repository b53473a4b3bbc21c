import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useTodayCharges } from "@/hooks/charges/useTodayCharges";
import { formatCount } from "@shared/format/text";
import { isPrintable } from "@shared/rules/chargeState";

/** Offers the latest of today's notices whose service is not recorded. Absent when there is none. */
export function ServiceReminder(): ReactNode {
  const navigation = useNavigation();
  const [charge, ...otherCharges] = useTodayCharges().filter(
    (item) => isPrintable(item) && !item.service,
  );
  if (!charge) return null;

  return (
    <Card>
      <ListRow
        icon="clipboard"
        tone="warning"
        title={`How was ${charge.plate} served?`}
        subtitle={
          otherCharges.length > 0
            ? `And ${formatCount(otherCharges.length, "more notice")} to record`
            : "Record it while you remember"
        }
        onPress={() => navigation.navigate("Service", { chargeId: charge.id })}
      />
    </Card>
  );
}
