import type { VehicleColour } from "@shared/schemas/charges";

export type ColourScheme = "light" | "dark";

/** The meaning of a status colour. Each reaches 4.5:1 on the background, a surface and its tint. */
export type Tone = "primary" | "success" | "warning" | "danger" | "foregroundMuted";

const SCHEME_INDEPENDENT_COLOURS = {
  plate: "#FFD53D",
  onPlate: "#0D0D0D",
  onHero: "#FFFFFF",
  onHeroMuted: "#C9D4E3",
  heroControl: "rgba(255, 255, 255, 0.16)",
  switchTrackOn: "#22C55E",
  switchTrackOff: "#6B7280",
  paper: "#FFFFFF",
  onPaper: "#0D0D0D",
  onPaperMuted: "#4A4A4A",
  /** Behind the camera preview and full-screen photos. */
  viewfinder: "#000000",
  scrim: "rgba(0, 0, 0, 0.6)",
};

const LIGHT_PALETTE = {
  ...SCHEME_INDEPENDENT_COLOURS,
  background: "#F0F4F8",
  surface: "#FFFFFF",
  surfaceRaised: "#E2EAF2",
  outline: "#CDD5E0",
  outlineStrong: "#A9B4C4",
  skeleton: "#CDD5E0",
  foreground: "#0D0D0D",
  foregroundMuted: "#4A4A4A",
  foregroundDisabled: "#5F6773",
  primary: "#0055B3",
  onPrimary: "#FFFFFF",
  success: "#046C4E",
  warning: "#8A4B00",
  /** A tint of the brown `warning` would look grey on the background. */
  warningTint: "rgba(255, 179, 0, 0.22)",
  danger: "#B01818",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColourName = keyof Palette;

export const PALETTES: Record<ColourScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...SCHEME_INDEPENDENT_COLOURS,
    background: "#000000",
    surface: "#141414",
    surfaceRaised: "#1F1F1F",
    outline: "rgba(255, 255, 255, 0.09)",
    outlineStrong: "#5C5C5C",
    skeleton: "#383838",
    foreground: "#F0F0F0",
    foregroundMuted: "#A0A0A0",
    foregroundDisabled: "#8A8A8A",
    primary: "#4A9CC6",
    onPrimary: "#04121C",
    success: "#4ADE80",
    warning: "#FFB300",
    warningTint: "rgba(255, 179, 0, 0.13)",
    danger: "#FF6B6B",
  },
};

/** 13% opacity. */
const TINT_ALPHA_HEX = "21";

/** Returns the translucent background for text or an icon of `tone`. */
export function getTint(palette: Palette, tone: Tone): string {
  return tone === "warning" ? palette.warningTint : `${palette[tone]}${TINT_ALPHA_HEX}`;
}

export const TOAST_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.25)";

export const HERO_GRADIENTS = {
  navy: ["#0A1F3A", "#0F2855", "#14124A"],
  green: ["#052E16", "#0B4A29", "#052E16"],
} as const;

export const VEHICLE_SWATCHES: Record<VehicleColour, { fill: string; checkColour: ColourName }> = {
  black: { fill: "#0B0B0B", checkColour: "onHero" },
  white: { fill: "#FAFAFA", checkColour: "onPlate" },
  grey: { fill: "#6B7280", checkColour: "onHero" },
  silver: { fill: "#C4C8CE", checkColour: "onPlate" },
  blue: { fill: "#2560AE", checkColour: "onHero" },
  red: { fill: "#C62828", checkColour: "onHero" },
  green: { fill: "#2E7D4F", checkColour: "onHero" },
  brown: { fill: "#6D4C35", checkColour: "onHero" },
  beige: { fill: "#D9C7A0", checkColour: "onPlate" },
  yellow: { fill: "#F2C929", checkColour: "onPlate" },
  orange: { fill: "#EC7A1C", checkColour: "onPlate" },
  purple: { fill: "#6B3FA0", checkColour: "onHero" },
};

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { badge: 6, tile: 12, field: 14, card: 16, hero: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
/** For one of many targets in a row, such as a bar of a chart. */
export const MIN_DENSE_TOUCH_WIDTH = 44;
export const TAB_BAR_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 680;
export const MAX_FONT_SCALE = 1.5;

/** One family per weight: iOS ignores `fontWeight` for a font that is loaded from a file. */
export const FONT_FAMILIES = {
  regular: "Exo2_400Regular",
  semibold: "Exo2_600SemiBold",
  bold: "Exo2_700Bold",
  plate: "JetBrainsMono_700Bold",
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;
