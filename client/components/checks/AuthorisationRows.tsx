import type { ReactNode } from "react";

import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";

import { EarlierCharges } from "./EarlierCharges";
import { LastSeenRow } from "./LastSeenRow";
import { buildRecordRows } from "./recordRows";

/** The plate's permits, whitelist entries, payment status and earlier charges. */
export function AuthorisationRows({ check }: { check: VehicleCheck }): ReactNode {
  const { zones } = useReferenceData();
  const { timeZone } = useProfile().operator;
  const rows = buildRecordRows(check, { ...check, zones, timeZone });

  return (
    <Column gap="md">
      {rows.map(({ id, ...rowProps }) => (
        <ListRow key={id} {...rowProps} />
      ))}
      <LastSeenRow check={check} />
      <EarlierCharges key={check.plate} records={check.records} />
    </Column>
  );
}
