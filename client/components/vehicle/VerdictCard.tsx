import type { ReactNode } from "react";

import type { VehicleCheck } from "@/lib/vehicle/vehicleCheck";

import { VerdictBanner } from "./VerdictBanner";
import { formatCheckSource } from "./verdictText";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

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
