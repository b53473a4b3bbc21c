import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { TorchButton } from "@/components/camera/CameraPreview";
import { PatrolCamera } from "@/components/patrol/PatrolCamera";
import { PatrolHeader } from "@/components/patrol/PatrolHeader";
import { PatrolKeyboard } from "@/components/patrol/PatrolKeyboard";
import { PatrolNotices, ZonePrompt } from "@/components/patrol/PatrolNotices";
import { PatrolResults } from "@/components/patrol/PatrolResults";
import { StoppedVehicle } from "@/components/patrol/StoppedVehicle";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useSession } from "@/context/SessionContext";
import { TapGroupContext } from "@/context/TapGuardContext";
import { PATROL_TAP_GROUP, usePatrol } from "@/hooks/patrol/usePatrol";
import { usePatrolZone } from "@/hooks/patrol/usePatrolZone";
import { useShiftTotals } from "@/hooks/shifts/useShiftTotals";
import { useAction } from "@/hooks/ui/useAction";
import { checkCachedVehicle } from "@/lib/checks/cachedCheck";
import { joinDetails } from "@shared/format/text";

function PatrolContent(): ReactNode {
  const session = useSession();
  const patrol = usePatrol();
  const { startedAt, vehicleCount, results, stop } = useStore(patrol);
  const { zone, detection, pickZone } = usePatrolZone();
  const { charges } = useShiftTotals(startedAt);
  const [isTyping, setIsTyping] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [checkPlate] = useAction(async (plate: string, zoneId: string) =>
    patrol.addCheck(await checkCachedVehicle(session, { plate, zoneId }), zoneId),
  );
  const [changeZone] = useAction(async (zoneId: string) => {
    pickZone(zoneId);
    if (stop) await patrol.correctStop(stop.check.plate, zoneId);
  });

  function switchToCamera(): void {
    setIsTyping(false);
    patrol.setPaused(false);
  }

  if (!zone) {
    return (
      <Screen header={<StackHeader title="Patrol" />}>
        <ZonePrompt detection={detection} onPickZone={changeZone} />
      </Screen>
    );
  }

  const header = (
    <PatrolHeader
      zoneId={stop?.zoneId ?? zone.id}
      detection={detection}
      onPickZone={changeZone}
      subtitle={joinDetails(
        `${vehicleCount + (stop ? 1 : 0)} checked`,
        `${charges.length} charged`,
      )}
      trailing={!isTyping && !stop && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    />
  );
  if (stop) return <StoppedVehicle header={header} patrol={patrol} stop={stop} />;

  const inputProps = {
    header,
    zoneId: zone.id,
    onPlate: (plate: string) => checkPlate(plate, zone.id),
  };
  const content = (
    <>
      <PatrolNotices zone={zone} detection={detection} />
      <PatrolResults results={results} charges={charges} isTyping={isTyping} />
    </>
  );

  return isTyping ? (
    <PatrolKeyboard {...inputProps} onUseCamera={switchToCamera}>
      {content}
    </PatrolKeyboard>
  ) : (
    <PatrolCamera
      {...inputProps}
      patrol={patrol}
      isTorchOn={isTorchOn}
      onTorchChange={setIsTorchOn}
      onUseKeyboard={() => setIsTyping(true)}
    >
      {content}
    </PatrolCamera>
  );
}

export default function PatrolScreen(): ReactNode {
  return (
    <TapGroupContext value={PATROL_TAP_GROUP}>
      <PatrolContent />
    </TapGroupContext>
  );
}
