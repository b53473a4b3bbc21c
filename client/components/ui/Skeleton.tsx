import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface SkeletonProps {
  /** The height of each placeholder block. */
  height: number;
  count?: number;
}

export function Skeleton({ height, count = 1 }: SkeletonProps): ReactNode {
  const backgroundColor = usePalette().skeleton;
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }]}
    >
      {range(count).map((index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
  block: { borderRadius: RADIUS.card },
});
