import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile, useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { formatTime } from "@shared/format/time";

/** Not a system dialog, which the app could not close when the shift ends unanswered. */
export function IdleShiftPrompt({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { idleShiftMonitor } = useSession();
  const { goOffDuty } = useDuty();
  const deadline = formatTime(deadlineMs, useProfile().operator.timeZone);
  const backgroundColor = usePalette().scrim;
  const [endShift, isEnding] = useAction(goOffDuty, "Couldn't end your shift. Try again.");

  return (
    <Column
      role="alertdialog"
      aria-label="Still on duty?"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor }]}
    >
      <Card style={styles.card}>
        <Column gap="md" align="center">
          <IconTile icon="clock" tone="warning" size={56} />
          <Text role="heading" variant="title" align="center">
            Still on duty?
          </Text>
          <Text colour="foregroundMuted" align="center">
            {`You haven't used Kerbline for 2 hours. Your shift and location sharing will end at ${deadline}.`}
          </Text>
        </Column>
        <Button label="Stay on duty" onPress={idleShiftMonitor.recordUserAction} />
        <Button label="End shift now" variant="secondary" isLoading={isEnding} onPress={endShift} />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: SPACE.xl },
  card: { alignSelf: "center", maxWidth: 360, padding: SPACE.xl, borderRadius: RADIUS.sheet },
});
