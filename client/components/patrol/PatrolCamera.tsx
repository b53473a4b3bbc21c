import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { PlateScanner } from "@/components/checks/PlateScanner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import type { PatrolStore } from "@/lib/patrol/patrolStore";

const PREVIEW_HEIGHT = 270;
const SHORT_PREVIEW_HEIGHT = 200;

interface PatrolCameraProps {
  header: ReactNode;
  patrol: PatrolStore;
  zoneId: string;
  isTorchOn: boolean;
  onTorchChange: (isOn: boolean) => void;
  onPlate: (plate: string) => void;
  onUseKeyboard: () => void;
  children: ReactNode;
}

/** Patrol by camera. The camera is off while Patrol is paused. */
export function PatrolCamera({
  header,
  patrol,
  zoneId,
  onPlate,
  onUseKeyboard,
  children,
  ...torchProps
}: PatrolCameraProps): ReactNode {
  const { defaultRegion } = useProfile().operator;
  const backgroundColor = usePalette().surface;
  const minHeight = useIsShortWindow() ? SHORT_PREVIEW_HEIGHT : PREVIEW_HEIGHT;
  const isPaused = useStore(patrol, (state) => state.isPaused);

  const footer = (
    <>
      <Button
        label="Type plate"
        icon="type"
        variant="secondary"
        flexGrow={1}
        onPress={onUseKeyboard}
      />
      <Button
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        variant={isPaused ? "primary" : "secondary"}
        flexGrow={2}
        onPress={() => patrol.setPaused(!isPaused)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column justify="center" style={[styles.preview, { backgroundColor, minHeight }]}>
        {isPaused ? (
          <EmptyState icon="pause" title="Paused" message="The camera is off to save battery." />
        ) : (
          <PlateScanner
            {...torchProps}
            region={defaultRegion}
            zoneId={zoneId}
            onRead={(check, frame) => patrol.addCheck(check, zoneId, frame)}
            onConfirm={onPlate}
          />
        )}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.card, overflow: "hidden" } });
