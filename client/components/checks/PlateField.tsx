import { clamp } from "es-toolkit";
import { type ReactNode, type Ref, useState } from "react";
import { Keyboard, StyleSheet, TextInput } from "react-native";

import { FullScreenModal } from "@/components/camera/FullScreenModal";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { FieldError } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { FONT_FAMILIES, getTint, RADIUS, SPACE } from "@/constants/theme";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { normalisePlate } from "@shared/rules/plate";
import { plateSchema } from "@shared/schemas/common";

import { PlateScanner } from "./PlateScanner";

const FIELD_HEIGHT = 76;
const MAX_FONT_SIZE = 38;
const MIN_FONT_SIZE = 22;
/** The width of a character and its spacing, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.7;
/** Longer than a plate, so that pasted text with separators is not truncated. */
const MAX_INPUT_LENGTH = 16;

interface PlateFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  /** Receives the normalised text, typed or scanned. It can be an invalid plate. */
  onChange: (plate: string) => void;
  /** Helps the scanner to rank plates. By default, the operator's region. */
  region?: string;
  error?: string;
  autoFocus?: boolean;
  /** Opens the scanner when the field mounts. */
  opensScanner?: boolean;
}

function getFontSize(plate: string, inputWidth: number): number {
  if (plate === "") return MIN_FONT_SIZE;
  const characterWidth = (inputWidth - 2 * SPACE.sm) / plate.length;
  return clamp(characterWidth / CHARACTER_WIDTH_RATIO, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/** A single character is the start of a plate, so it is not an error yet. */
function getFormatError(plate: string): string | undefined {
  return plate.length > 1 ? plateSchema.safeParse(plate).error?.issues[0]?.message : undefined;
}

export function PlateField({
  ref,
  value,
  onChange,
  region,
  error,
  autoFocus = false,
  opensScanner = false,
}: PlateFieldProps): ReactNode {
  const palette = usePalette();
  const colourScheme = useColourScheme();
  const { defaultRegion } = useProfile().operator;
  const [inputWidth, setInputWidth] = useState(Infinity);
  const fontSize = getFontSize(value, inputWidth);
  const errorMessage = error ?? getFormatError(value);
  const [isScanning, setIsScanning] = useState(opensScanner);
  const closeScanner = (): void => setIsScanning(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function confirmPlate(plate: string): void {
    closeScanner();
    onChange(plate);
  }

  return (
    <Column gap="sm">
      <Row>
        <TextInput
          ref={ref}
          aria-label="Plate"
          value={value}
          onChangeText={(text) => onChange(normalisePlate(text))}
          onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
          placeholder="Enter plate"
          placeholderTextColor={palette.onPaperMuted}
          cursorColor={palette.onPlate}
          maxLength={MAX_INPUT_LENGTH}
          autoFocus={autoFocus && !opensScanner}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          allowFontScaling={false}
          enterKeyHint="done"
          keyboardAppearance={colourScheme}
          style={[
            styles.input,
            { fontSize, backgroundColor: palette.plate, color: palette.onPlate },
          ]}
        />
        <SpringPressable
          aria-label="Scan plate"
          onPress={openScanner}
          style={[styles.scanButton, { backgroundColor: getTint(palette, "primary") }]}
        >
          <Icon name="camera" size={28} colour="primary" />
        </SpringPressable>
      </Row>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {isScanning && (
        <FullScreenModal accessibilityLabel="Scanner" onClose={closeScanner}>
          <PlateScanner
            region={region ?? defaultRegion}
            onConfirm={confirmPlate}
            onClose={closeScanner}
          />
        </FullScreenModal>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: FIELD_HEIGHT,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.field,
    fontFamily: FONT_FAMILIES.plate,
    letterSpacing: 2,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  scanButton: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
  },
});
