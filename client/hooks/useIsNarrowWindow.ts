import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_WIDTH = 390;

/** Whether a small screen or a large text size leaves little width for text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
