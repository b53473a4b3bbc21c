import { useWindowDimensions } from "react-native";

import { useFontScale } from "./useFontScale";

const MIN_REGULAR_WINDOW_WIDTH = 390;

/** Whether a small screen or a large text size leaves little width for text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WINDOW_WIDTH;
}
