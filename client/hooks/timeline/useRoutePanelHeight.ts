import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useFontScale } from "@/hooks/ui/useFontScale";

/** The parts of the height that do and do not grow with the text size. */
const TEXT_HEIGHT = 120;
const FIXED_HEIGHT = 76;

/** Estimates the height of `RouteTimePanel`, because the map fits the route before its layout. */
export function useRoutePanelHeight(): number {
  return useBottomInset() + FIXED_HEIGHT + TEXT_HEIGHT * useFontScale();
}
