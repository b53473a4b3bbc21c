import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getTint, RADIUS, SPACE, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Adds a border, for a banner that blocks the next action. */
  isBlocking?: boolean;
  /** Buttons or details, below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  isBlocking = false,
  children,
}: BannerProps): ReactNode {
  const palette = usePalette();
  const colourStyle = {
    backgroundColor: getTint(palette, tone),
    borderColor: isBlocking ? palette[tone] : "transparent",
  };

  return (
    <Column gap="md" style={[styles.banner, colourStyle]}>
      <Row accessible role="alert" aria-live="polite" gap="md">
        <Icon name={icon} size={message === undefined ? 20 : 24} colour={tone} />
        <Column isFlexible>
          <Text variant="bodyStrong" colour={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="detail">{message}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
