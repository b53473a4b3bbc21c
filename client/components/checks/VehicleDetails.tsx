import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { Skeleton } from "@/components/ui/Skeleton";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import { AdvisoryList } from "./AdvisoryList";
import { AuthorisationRows } from "./AuthorisationRows";
import { VerdictBanner } from "./VerdictBanner";

/** Everything that is known about a plate. `check` is null while the cache is being read. */
export function VehicleDetails({ check }: { check: VehicleCheck | null }): ReactNode {
  if (!check) return <Skeleton height={66} count={3} />;
  return (
    <Column gap="md">
      <VerdictBanner check={check} />
      <AdvisoryList advisories={check.advisories} />
      <Card>
        <AuthorisationRows check={check} />
      </Card>
    </Column>
  );
}
