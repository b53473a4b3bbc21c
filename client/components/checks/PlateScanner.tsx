import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CameraHint } from "@/components/camera/CameraHint";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useServices } from "@/context/RuntimeContext";
import { rankPlateCandidates } from "@/lib/checks/plateCandidates";

interface PlateScannerProps {
  region: string;
  onConfirm: (plate: string) => void;
  onClose: () => void;
}

function getHint(candidates: string[] | null): string {
  if (candidates === null) return "Fit the plate in the frame";
  if (candidates.length === 0) return "No plate found. Move closer and try again, or type it.";
  return "Check every character, then tap the plate";
}

/** Recognition can misread a character, so the officer confirms even a single candidate. */
export function PlateScanner({ region, onConfirm, onClose }: PlateScannerProps): ReactNode {
  const { textRecogniser } = useServices();
  const borderColor = usePalette().plate;
  const [candidates, setCandidates] = useState<string[] | null>(null);
  const hasCandidates = candidates !== null && candidates.length > 0;

  async function readPlate(pictureUri: string): Promise<void> {
    setCandidates(null);
    setCandidates(rankPlateCandidates(await textRecogniser.recogniseLines(pictureUri), region));
  }

  return (
    <Viewfinder
      title="Scan plate"
      shutterLabel="Read plate"
      failureMessage="Couldn't read the picture. Try again, or type the plate."
      onPicture={readPlate}
      onClose={onClose}
    >
      {!hasCandidates && (
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <View style={[styles.frame, { borderColor }]} />
        </Column>
      )}
      <CameraHint message={getHint(candidates)}>
        {hasCandidates && (
          <Row canWrap justify="center">
            {candidates.map((plate) => (
              <SpringPressable
                key={plate}
                aria-label={`Use ${plate}`}
                onPress={() => onConfirm(plate)}
                style={styles.candidate}
              >
                <PlateBadge plate={plate} size="large" />
              </SpringPressable>
            ))}
          </Row>
        )}
      </CameraHint>
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  frame: { width: "84%", aspectRatio: 2.6, borderRadius: RADIUS.card, borderWidth: 3 },
  candidate: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
