import type { ReactNode } from "react";
import { type FlexStyle, StyleSheet, View, type ViewProps } from "react-native";

import { SPACE, type SpaceName } from "@/constants/theme";

interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layoutStyle = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Row({
  gap = "sm",
  align = "center",
  canWrap,
  style,
  ...columnProps
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
