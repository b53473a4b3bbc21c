import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { CARD_TRANSITION_MS } from "@/hooks/queue/useCardTransitions";

const EXIT_OFFSET = 120;
const EXIT_TIMING = { duration: CARD_TRANSITION_MS };

interface CardTransitionProps {
  isExiting: boolean;
  children: ReactNode;
}

/** The style depends only on the props, because the list reuses this view for other items. */
export function CardTransition({ isExiting, children }: CardTransitionProps): ReactNode {
  const exitStyle = useAnimatedStyle(() => ({
    opacity: isExiting ? withTiming(0, EXIT_TIMING) : 1,
    transform: [{ translateX: isExiting ? withTiming(EXIT_OFFSET, EXIT_TIMING) : 0 }],
  }));

  return <Animated.View style={exitStyle}>{children}</Animated.View>;
}
