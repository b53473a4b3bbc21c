import type { ReactNode } from "react";
import { useStore } from "zustand";

import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useProfile, useSession } from "@/context/SessionContext";
import { useTodayCharges } from "@/hooks/charges/useTodayCharges";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useShiftTotals } from "@/hooks/shifts/useShiftTotals";
import { useTodayPins } from "@/hooks/sweep/useTodayPins";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import type { Shift } from "@/lib/shifts/shiftStore";
import type { ConfirmationRequest } from "@/services/system";
import { joinDetails } from "@shared/format/text";
import { formatDuration, formatTime } from "@shared/format/time";

const END_SHIFT_CONFIRMATION: ConfirmationRequest = {
  title: "End your shift?",
  message: "Location sharing stops until your next shift.",
  confirmLabel: "End shift",
  cancelLabel: "Stay on duty",
};

function ShiftFigures({ shift: { startedAt } }: { shift: Shift }): ReactNode {
  const { charges, pinCount } = useShiftTotals(startedAt);
  const durationMs = useNow() - Date.parse(startedAt);

  return (
    <>
      <HeroFigure label="Shift" value={formatDuration(durationMs)} />
      <HeroFigure label="Charges" value={charges.length} />
      <HeroFigure label="Pins" value={pinCount} />
    </>
  );
}

function TodayFigures(): ReactNode {
  const { userId } = useSession();
  const chargeCount = useTodayCharges().length;
  const pinCount = useTodayPins().filter(({ agentId }) => agentId === userId).length;

  return (
    <>
      <HeroFigure label="Charges today" value={chargeCount} />
      <HeroFigure label="Pins today" value={pinCount} />
    </>
  );
}

export function ShiftCard(): ReactNode {
  const { locationSharing, services } = useSession();
  const { operator } = useProfile();
  const { shift, goOnDuty, goOffDuty } = useDuty();
  const isSharing = useStore(locationSharing, (state) => state.isSharing);

  const [toggleShift] = useAction(async () => {
    if (!shift) await goOnDuty();
    else if (await services.dialogs.askConfirmation(END_SHIFT_CONFIRMATION)) await goOffDuty();
  }, "Couldn't save that. Try again.");

  return (
    <HeroCard gradient={shift ? "green" : "navy"}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="title" colour="onHero">
            {shift ? "On duty" : "Off duty"}
          </Text>
          <Text variant="detail" colour="onHeroMuted">
            {shift
              ? joinDetails(
                  `Since ${formatTime(shift.startedAt, operator.timeZone)}`,
                  isSharing ? "sharing location" : "location not shared",
                )
              : "Switch on to start your shift"}
          </Text>
        </Column>
        <Toggle accessibilityLabel="On duty" isOn={shift !== null} onChange={toggleShift} />
      </Row>
      <Row gap="md" canWrap>
        {shift ? <ShiftFigures shift={shift} /> : <TodayFigures />}
      </Row>
    </HeroCard>
  );
}
