import { type ReactNode, use } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useStore } from "zustand";

import { TapGroupContext, TapGuardContext } from "@/context/TapGuardContext";
import { isGroupGuarded } from "@/lib/taps/tapGuard";

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { duration: 180, dampingRatio: 0.7 };

const ScalablePressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void;
  /** Accepts quick repeated taps, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that springs inwards while pressed, and obeys `TapGuard`. */
export function SpringPressable({
  style,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const tapGuard = use(TapGuardContext);
  const groupId = use(TapGroupContext);
  const isGuarded = useStore(
    tapGuard,
    (state) => groupId !== null && isGroupGuarded(state, groupId),
  );

  function handlePress(event?: GestureResponderEvent): void {
    // A press from a screen reader or a keyboard has no position.
    if (!event?.nativeEvent.pageX || tapGuard.acceptPress(event.nativeEvent)) onPress();
  }

  return (
    <ScalablePressable
      role="button"
      {...pressableProps}
      disabled={isGuarded || pressableProps.disabled}
      onPress={isRepeatable ? () => onPress() : handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
    />
  );
}
