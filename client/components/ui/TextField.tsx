import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, RADIUS, SPACE } from "@/constants/theme";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { FieldError, SectionTitle } from "./Section";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const colourScheme = useColourScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColour = isFocused ? palette.primary : palette.outline;
  const borderColor = error === undefined ? validBorderColour : palette.danger;

  return (
    <Column gap="sm">
      {!isLabelHidden && <SectionTitle title={label} />}
      <Row gap="md" style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        {icon && <Icon name={icon} size={18} colour="foregroundMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colourScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.foregroundMuted}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.foreground },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" colour="foregroundMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACE.lg, borderRadius: RADIUS.field, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: SPACE.lg,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The frame's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: "top" },
});
