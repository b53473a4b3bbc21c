import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColourName, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

/** For text in a fixed-size cell, or in a header that does not scroll. */
export const MAX_CELL_FONT_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  colour = "foreground",
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: palette[colour], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
