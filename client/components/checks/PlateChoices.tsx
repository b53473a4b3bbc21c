import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ChipScroller } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SectionTitle } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MIN_TOUCH_SIZE } from "@/constants/theme";

interface PlateButtonProps {
  plate: string;
  onSelect: (plate: string) => void;
}

export function PlateButton({ plate, onSelect }: PlateButtonProps): ReactNode {
  return (
    <SpringPressable
      aria-label={`Use ${plate}`}
      onPress={() => onSelect(plate)}
      style={styles.button}
    >
      <PlateBadge plate={plate} />
    </SpringPressable>
  );
}

interface PlateChoicesProps extends Pick<PlateButtonProps, "onSelect"> {
  title: string;
  plates: string[];
}

/** One row of plates to choose from, which stays above the keyboard. */
export function PlateChoices({ title, plates, onSelect }: PlateChoicesProps): ReactNode {
  if (plates.length === 0) return null;
  return (
    <Column>
      <SectionTitle title={title} />
      <ChipScroller>
        {plates.map((plate) => (
          <PlateButton key={plate} plate={plate} onSelect={onSelect} />
        ))}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
