import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { duration: 180, dampingRatio: 0.7 };

const ScalablePressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that springs inwards while it is pressed. */
export function SpringPressable({
  style,
  onPress,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <ScalablePressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
    />
  );
}
