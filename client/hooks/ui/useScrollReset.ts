import { type RefObject, useEffect } from "react";
import type { ScrollView } from "react-native";

/** Scrolls to the top whenever `trigger` changes to true or to a count above 0. */
export function useScrollReset(
  scrollViewRef: RefObject<Pick<ScrollView, "scrollTo"> | null>,
  trigger: boolean | number,
): void {
  useEffect(() => {
    if (trigger) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [scrollViewRef, trigger]);
}
