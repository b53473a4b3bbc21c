import { clamp } from "es-toolkit";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Column, Row } from "@/components/ui/Layout";
import { FieldError } from "@/components/ui/Section";
import { FONT_FAMILIES, RADIUS, SPACE } from "@/constants/theme";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import { normalisePlate } from "@shared/rules/plate";
import { plateSchema } from "@shared/schemas/common";

export const PLATE_FIELD_HEIGHT = 76;
const MAX_FONT_SIZE = 38;
const MIN_FONT_SIZE = 22;
/** The width of a character and its spacing, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.7;
/** Longer than a plate, so that pasted text with separators is not truncated. */
const MAX_INPUT_LENGTH = 16;

interface PlateFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  /** Receives the normalised text. It can be an invalid plate. */
  onChange: (plate: string) => void;
  /** Handles Enter, which then leaves the keyboard open. */
  onSubmit?: () => void;
  error?: string;
  autoFocus?: boolean;
  /** A button beside the field. */
  trailing?: ReactNode;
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
  onSubmit,
  error,
  autoFocus = false,
  trailing,
}: PlateFieldProps): ReactNode {
  const palette = usePalette();
  const colourScheme = useColourScheme();
  const [inputWidth, setInputWidth] = useState(Infinity);
  // Rewriting the text on each keystroke duplicates characters on some Android keyboards.
  const [rawText, setRawText] = useState(value);
  const text = normalisePlate(rawText) === value ? rawText : value;
  const fontSize = getFontSize(text, inputWidth);
  const errorMessage = error ?? getFormatError(value);

  function changeText(newText: string): void {
    setRawText(newText);
    onChange(normalisePlate(newText));
  }

  return (
    <Column gap="sm">
      <Row>
        <TextInput
          ref={ref}
          aria-label="Plate"
          value={text}
          onChangeText={changeText}
          onBlur={() => setRawText(value)}
          onSubmitEditing={onSubmit}
          blurOnSubmit={!onSubmit}
          onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
          placeholder="Enter plate"
          placeholderTextColor={palette.onPaperMuted}
          cursorColor={palette.onPlate}
          maxLength={MAX_INPUT_LENGTH}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          allowFontScaling={false}
          enterKeyHint={onSubmit ? "go" : "done"}
          keyboardAppearance={colourScheme}
          style={[
            styles.input,
            { fontSize, backgroundColor: palette.plate, color: palette.onPlate },
          ]}
        />
        {trailing}
      </Row>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: PLATE_FIELD_HEIGHT,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.field,
    fontFamily: FONT_FAMILIES.plate,
    letterSpacing: 2,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
