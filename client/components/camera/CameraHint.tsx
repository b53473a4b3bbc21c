import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface CameraHintProps {
  message: string;
  children?: ReactNode;
}

/** An instruction that stays readable over a camera preview. */
export function CameraHint({ message, children }: CameraHintProps): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.hint, { backgroundColor: usePalette().surface }]}
    >
      <Text aria-live="polite" variant="bodyStrong" colour="onHero" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACE.md, borderRadius: RADIUS.card } });
