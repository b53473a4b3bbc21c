import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/constants/theme";

/** Returns the height that the tab bar, or else the home indicator, covers at the bottom. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  return hasTabBar ? TAB_BAR_HEIGHT + bottom : bottom;
}
