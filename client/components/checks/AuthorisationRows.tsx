import type { ReactNode } from "react";

import { ObservationRow } from "@/components/observations/ObservationRow";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import { EarlierCharges } from "./EarlierCharges";
import { LastSeenRow } from "./LastSeenRow";
import { buildRecordRows } from "./recordRows";

/** The plate's permits, whitelist entries, payment status, observations and earlier charges. */
export function AuthorisationRows({ check }: { check: VehicleCheck }): ReactNode {
  const { zones } = useReferenceData();
  const { timeZone } = useProfile().operator;
  const rows = buildRecordRows(check, { ...check, zones, timeZone });

  return (
    <Column gap="md">
      {rows.map(({ id, ...rowProps }) => (
        <ListRow key={id} {...rowProps} />
      ))}
      {check.observations.map((observation) => (
        <ObservationRow key={observation.id} observation={observation} />
      ))}
      <LastSeenRow check={check} />
      <EarlierCharges key={check.plate} records={check.records} />
    </Column>
  );
}
