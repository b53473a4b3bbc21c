import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/theme";

/** Returns the factor by which the phone's text size setting scales a `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
