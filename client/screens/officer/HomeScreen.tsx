import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { HomeCounts } from "@/components/home/HomeCounts";
import { HomeNotices } from "@/components/home/HomeNotices";
import { LastCharge } from "@/components/home/LastCharge";
import { LookupShortcut } from "@/components/home/LookupShortcut";
import { ServiceReminder } from "@/components/home/ServiceReminder";
import { ShiftCard } from "@/components/home/ShiftCard";
import { DraftBanner } from "@/components/issue/DraftBanner";
import { ObservationList } from "@/components/observations/ObservationList";
import { PatrolButton } from "@/components/patrol/PatrolButton";
import { PrinterCard } from "@/components/printer/PrinterCard";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useProfile, useSession } from "@/context/SessionContext";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useNow } from "@/hooks/ui/useNow";
import { formatInstant } from "@shared/format/time";
import { MINUTE_MS } from "@shared/rules/time";

function getGreeting(localHour: number): string {
  if (localHour < 12) return "Good morning";
  return localHour < 18 ? "Good afternoon" : "Good evening";
}

export default function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useSession();
  const { user, operator } = useProfile();
  const startCharge = useStartCharge();
  const localHour = Number(formatInstant(useNow(MINUTE_MS), operator.timeZone, "H"));
  // The header does not scroll, and the longer greetings would add a line to it.
  const greeting = useIsShortWindow() ? "Hello" : getGreeting(localHour);
  const isNarrowWindow = useIsNarrowWindow();
  const buttonSize = isNarrowWindow ? "medium" : "large";
  const [firstName] = user.name.split(" ");

  return (
    <Screen
      onRefresh={syncNow}
      header={
        <TabHeader
          caption={operator.name}
          title={`${greeting}, ${firstName}`}
          trailing={
            <IconButton
              icon="settings"
              variant="tile"
              colour="foregroundMuted"
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
    >
      <ShiftCard />
      <Row canWrap>
        <PatrolButton icon="camera" size={buttonSize} flexGrow={3} />
        <Button
          label="Issue charge"
          icon={isNarrowWindow ? undefined : "file-plus"}
          variant="secondary"
          size={buttonSize}
          flexGrow={1}
          onPress={() => startCharge()}
        />
      </Row>
      <DraftBanner />
      <HomeNotices />
      <ServiceReminder />
      <LookupShortcut />
      <HomeCounts />
      <PrinterCard />
      <ObservationList />
      <LastCharge />
    </Screen>
  );
}
