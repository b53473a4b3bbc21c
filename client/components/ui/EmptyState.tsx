import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE, type Tone } from "@/constants/theme";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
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
  container: { paddingHorizontal: SPACE.xl, paddingVertical: 56 },
});
