import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useProfile, useSession } from "@/context/SessionContext";
import { useTodayCharges } from "@/hooks/charges/useTodayCharges";
import { useDuty } from "@/hooks/shift/useDuty";
import { useTodayPins } from "@/hooks/sweep/useTodayPins";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import type { Shift } from "@/stores/shiftStore";
import { joinDetails } from "@shared/format/text";
import { formatDuration, formatTime } from "@shared/format/time";

export function ShiftCard(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const { user, operator } = useProfile();
  const { shift, goOnDuty } = useDuty();
  const isSharing = useStore(session.locationSharing, (state) => state.isSharing);
  const nowMs = useNow();
  const chargeCount = useTodayCharges().length;
  const pinCount = useTodayPins().filter(({ agentId }) => agentId === user.id).length;

  async function goOffDuty({ startedAt }: Shift): Promise<void> {
    await session.shift.endShift();
    navigation.navigate("ShiftSummary", { startedAt, endedAt: session.clock.getTimestamp() });
  }
  const [toggleShift] = useAction(
    () => (shift ? goOffDuty(shift) : goOnDuty()),
    "Couldn't save that. Please try again.",
  );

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
        <HeroFigure
          label="Shift"
          value={shift ? formatDuration(nowMs - Date.parse(shift.startedAt)) : "–"}
        />
        <HeroFigure label="Charges" value={chargeCount} />
        <HeroFigure label="Pins" value={pinCount} />
      </Row>
    </HeroCard>
  );
}
