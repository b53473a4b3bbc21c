import { createContext, use } from "react";

import { type ColourScheme, type Palette, PALETTES } from "@/constants/theme";

export const ColourSchemeContext = createContext<ColourScheme>("light");

export function useColourScheme(): ColourScheme {
  return use(ColourSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useColourScheme()];
}
