import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { usePalette } from "@/context/ColourSchemeContext";

/** A letter K whose stem is a double yellow line. */
export function Logo({ size }: { size: number }): ReactNode {
  const { plate, onHero } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="14 14 68 68" aria-hidden>
      <Path d="M26 24v48M38 24v48" stroke={plate} strokeWidth={7} strokeLinecap="round" />
      <Path
        d="M70 25 51 48l19 23"
        fill="none"
        stroke={onHero}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
