import { Feather, type FeatherIconName } from "@react-native-vector-icons/feather";
import type { ReactNode } from "react";

import type { ColourName } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Icons are decorative: the control or the text beside one carries its meaning. */
export function Icon({ name, size = 20, colour = "foreground" }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}
