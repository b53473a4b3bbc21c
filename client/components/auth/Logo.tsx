import type { ReactNode } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { HERO_GRADIENTS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

/** A letter K whose stem is a double yellow line. */
export function Logo({ size }: { size: number }): ReactNode {
  const { plate, onHero } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id="logoBackground" x1="0" y1="0" x2="1" y2="1">
          {HERO_GRADIENTS.navy.map((colour, index) => (
            <Stop key={colour} offset={index / 2} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill="url(#logoBackground)" />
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
