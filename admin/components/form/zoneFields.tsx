import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { AllOrSomeField } from "./AllOrSomeField";
import { SelectField } from "./inputFields";
import { MultiSelectField } from "./MultiSelectField";
import type { FieldProps } from "./useField";
import { useZoneOptions } from "../../hooks/useZoneOptions";

export function ZoneField({ disabled }: Pick<FieldProps, "disabled">): ReactNode {
  const zoneId = useWatch<{ zoneId?: string }>({ name: "zoneId" });
  const options = useZoneOptions(zoneId ? [zoneId] : []);
  return <SelectField name="zoneId" label="Zone" data={options} disabled={disabled} />;
}

export function ZonesField({ description }: Pick<FieldProps, "description">): ReactNode {
  const options = useZoneOptions(useWatch<{ zoneIds: string[] }, "zoneIds">({ name: "zoneIds" }));
  return (
    <MultiSelectField
      name="zoneIds"
      label="Zones"
      description={description}
      emptyDescription="You have no zones yet. Add them on the Zones page."
      options={options}
    />
  );
}

export function CoveredZonesField(): ReactNode {
  return (
    <AllOrSomeField
      name="coversAllZones"
      listName="zoneIds"
      label="All zones"
      description="Including the zones that you add later."
    >
      <ZonesField />
    </AllOrSomeField>
  );
}
