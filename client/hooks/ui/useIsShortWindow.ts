import { useWindowDimensions } from "react-native";

import { useFontScale } from "./useFontScale";

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether a small screen or a large text size leaves little height for content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_WINDOW_HEIGHT;
}
