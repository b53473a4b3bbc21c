import type { ReactNode } from "react";

import { getTint, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 44 }: IconTileProps): ReactNode {
  const backgroundColor = getTint(usePalette(), tone);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} colour={tone} />
    </Column>
  );
}
