import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether a small screen or a large text size leaves little height for content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}
