import type { ReactNode } from "react";

import { getTint, RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { getInitials } from "@shared/format/text";

import { Column } from "./Layout";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = "primary", size = 44 }: AvatarProps): ReactNode {
  const backgroundColor = getTint(usePalette(), tone);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }}
    >
      <Text
        variant="button"
        colour={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
