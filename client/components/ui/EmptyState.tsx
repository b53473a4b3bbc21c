import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE, type Tone } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Puts the icon beside the text, for a sheet or another small part of a screen. */
  isCompact?: boolean;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();

  if (isCompact) {
    return (
      <Column style={styles.compact}>
        <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
        {children}
      </Column>
    );
  }
  return (
    <Column align="center" style={isShortWindow ? styles.short : styles.regular}>
      <IconTile icon={icon} tone={tone} size={isShortWindow ? 56 : 72} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text colour="foregroundMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingVertical: 56 },
  short: { gap: SPACE.md, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xl },
  compact: { gap: SPACE.md, paddingTop: SPACE.sm },
});
