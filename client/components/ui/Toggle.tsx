import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { playSelectionHaptic } from "@/services/haptics";

import { SpringPressable } from "./SpringPressable";

const THUMB_SIZE = 28;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Unlike the platform's switch, it is 48 points high and moves only after `isOn` has changed. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <SpringPressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? palette.switchTrackOn : palette.switchTrackOff },
        ]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: palette.onHero }, thumbStyle]} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
