import type { ReactNode } from "react";
import { useStore } from "zustand";

import { BreakButton } from "@/components/shifts/BreakButton";
import { Button } from "@/components/ui/Button";
import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useProfile, useSession } from "@/context/SessionContext";
import { useTodayCharges } from "@/hooks/charges/useTodayCharges";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useShiftTotals } from "@/hooks/shifts/useShiftTotals";
import { useOpenOwnTimeline } from "@/hooks/timeline/useOpenOwnTimeline";
import { useAction } from "@/hooks/ui/useAction";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useNow } from "@/hooks/ui/useNow";
import { useToday } from "@/hooks/ui/useToday";
import { findOpenShift } from "@/lib/shifts/recentShifts";
import type { PhoneShift } from "@/lib/shifts/shiftStore";
import type { ConfirmationRequest } from "@/services/system";
import { joinDetails } from "@shared/format/text";
import { formatDuration, formatTime } from "@shared/format/time";
import { isCounted } from "@shared/rules/chargeState";
import { getBreakMs, getBreakStart } from "@shared/rules/shiftBreaks";
import { getDayRange, toTimestamp } from "@shared/rules/time";

const SAVE_FAILURE_MESSAGE = "Couldn't save that. Try again.";

const END_SHIFT_CONFIRMATION: ConfirmationRequest = {
  title: "End your shift?",
  message: "Location sharing stops until your next shift.",
  confirmLabel: "End shift",
  cancelLabel: "Stay on duty",
};

function ShiftFigures({ shift: { onDutySince, breaks } }: { shift: PhoneShift }): ReactNode {
  const { charges, checkCount } = useShiftTotals(onDutySince);
  const isShortWindow = useIsShortWindow();
  const nowMs = useNow();
  const durationMs = nowMs - Date.parse(onDutySince) - getBreakMs(breaks, toTimestamp(nowMs));

  return (
    <>
      {!isShortWindow && <HeroFigure label="Shift" value={formatDuration(durationMs)} />}
      <HeroFigure label="Checked" value={checkCount} />
      <HeroFigure label="Charges" value={charges.length} />
    </>
  );
}

function TodayFigures(): ReactNode {
  const { start } = getDayRange(useToday(), useProfile().operator.timeZone);
  const { checkCount } = useShiftTotals(start);
  const chargeCount = useTodayCharges().filter(isCounted).length;

  return (
    <>
      <HeroFigure label="Checked today" value={checkCount} />
      <HeroFigure label="Charges today" value={chargeCount} />
    </>
  );
}

export function ShiftCard(): ReactNode {
  const { locationSharing, recentShifts, services } = useSession();
  const { timeZone } = useProfile().operator;
  const { shift, goOnDuty, goOffDuty } = useDuty();
  const openOwnTimeline = useOpenOwnTimeline();
  const isSharing = useStore(locationSharing, (state) => state.isSharing);
  const otherPhoneShift = useStore(recentShifts, ({ items }) =>
    shift ? null : findOpenShift(items),
  );
  const breakStart = shift && getBreakStart(shift.breaks);

  const [continueShift] = useAction(goOnDuty, SAVE_FAILURE_MESSAGE);
  const [toggleShift] = useAction(async () => {
    if (!shift) await goOnDuty();
    else if (await services.dialogs.askConfirmation(END_SHIFT_CONFIRMATION)) await goOffDuty();
  }, SAVE_FAILURE_MESSAGE);

  function describeDuty(): [title: string, detail: string] {
    const formatSince = (at: string, detail: string): string =>
      joinDetails(`Since ${formatTime(at, timeZone)}`, detail);
    const sharingText = isSharing ? "sharing location" : "location not shared";
    if (breakStart) return ["On a break", formatSince(breakStart, sharingText)];
    if (shift) return ["On duty", formatSince(shift.onDutySince, sharingText)];
    if (!otherPhoneShift) return ["Off duty", "Switch on to start your shift"];
    const startTime = formatTime(otherPhoneShift.onDutySince, timeZone);
    return ["Off duty", `Your shift from ${startTime} is on another phone`];
  }
  const [title, detail] = describeDuty();

  return (
    <HeroCard gradient={shift && !breakStart ? "green" : "navy"}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="title" colour="onHero">
            {title}
          </Text>
          <Text variant="detail" colour="onHeroMuted">
            {detail}
          </Text>
        </Column>
        <Toggle accessibilityLabel="On duty" isOn={shift !== null} onChange={toggleShift} />
      </Row>
      {otherPhoneShift && (
        <Button
          label="Continue shift here"
          icon="smartphone"
          variant="hero"
          size="small"
          onPress={() => continueShift(otherPhoneShift)}
        />
      )}
      <Row gap="xs">
        <Row isFlexible gap="sm" canWrap>
          {shift ? <ShiftFigures shift={shift} /> : <TodayFigures />}
        </Row>
        <IconButton
          icon="chevron-right"
          colour="onHero"
          accessibilityLabel="My timeline"
          onPress={openOwnTimeline}
        />
      </Row>
      {shift && <BreakButton isOnBreak={breakStart !== null} />}
    </HeroCard>
  );
}
