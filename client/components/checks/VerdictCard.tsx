import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import { VerdictBanner } from "./VerdictBanner";
import { formatCheckSource } from "./verdictText";

/** The verdict in a charge's review, where "not authorised" is the expected result, not an alarm. */
export function VerdictCard({ check }: { check: VehicleCheck }): ReactNode {
  if (check.verdict !== "not_authorised") return <VerdictBanner check={check} />;
  return (
    <Card>
      <ListRow
        icon="check-circle"
        title="No valid authorisation"
        subtitle={formatCheckSource(check)}
      />
    </Card>
  );
}
