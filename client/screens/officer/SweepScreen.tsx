import { type ReactNode, useState } from "react";

import { SweepList } from "@/components/sweep/SweepList";
import { SweepMap } from "@/components/sweep/SweepMap";
import { VehicleSheet } from "@/components/sweep/VehicleSheet";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { NoZonesState } from "@/components/zones/NoZonesState";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { SweepVehicle } from "@/lib/sweep/sweepVehicles";
import { getBounds } from "@shared/rules/geometry";

export default function SweepScreen(): ReactNode {
  const { services, syncNow } = useSession();
  const { zones } = useReferenceData();
  const [selectedVehicle, setSelectedVehicle] = useState<SweepVehicle | null>(null);
  const zoneBounds = getBounds(zones.map(({ polygon }) => polygon));

  if (!zoneBounds) {
    return (
      <Screen header={<TabHeader title="Sweep" />} onRefresh={syncNow}>
        <NoZonesState />
      </Screen>
    );
  }

  return (
    <>
      {services.MapView ? (
        <SweepMap zones={zones} initialBounds={zoneBounds} onSelectVehicle={setSelectedVehicle} />
      ) : (
        <SweepList zones={zones} onSelectVehicle={setSelectedVehicle} />
      )}
      {selectedVehicle && (
        <VehicleSheet vehicle={selectedVehicle} onClose={() => setSelectedVehicle(null)} />
      )}
    </>
  );
}
