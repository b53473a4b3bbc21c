import { ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";
import type { Icon } from "react-feather";

import type { Tone } from "../../theme/theme";

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  tone = "primary",
  size = 40,
}: IconTileProps): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={size} aria-hidden>
      <TileIcon size={size / 2} />
    </ThemeIcon>
  );
}
