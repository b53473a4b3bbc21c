import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
} from "@mantine/core";
import { kebabCase } from "es-toolkit";

const TONES = ["primary", "success", "warning", "danger", "muted"] as const;

/** The meaning of a status colour. Each is also a Mantine colour name. */
export type Tone = (typeof TONES)[number];

/** The style sheets repeat this width, because a media query cannot use a variable. */
export const PHONE_MEDIA_QUERY = "(max-width: 42em)";

export const OVERLAY_CONTAINER_ID = "overlays";

const LIGHT_PALETTE = {
  background: "#F0F4F8",
  sidebar: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceRaised: "#E2EAF2",
  outline: "#CDD5E0",
  fieldOutline: "#828C9B",
  foreground: "#0D0D0D",
  muted: "#4A4A4A",
  primary: "#0055B3",
  onPrimary: "#FFFFFF",
  success: "#046C4E",
  warning: "#8A4B00",
  danger: "#B01818",
};
type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: "#000000",
  sidebar: "#0A0A0A",
  surface: "#141414",
  surfaceRaised: "#1F1F1F",
  outline: "rgba(255, 255, 255, 0.09)",
  fieldOutline: "#6B6B6B",
  foreground: "#F0F0F0",
  muted: "#A0A0A0",
  primary: "#4A9CC6",
  onPrimary: "#04121C",
  success: "#4ADE80",
  warning: "#FFB300",
  danger: "#FF6B6B",
};

/** Defines each colour of `palette` as a variable such as `--on-primary`, and points Mantine at it. */
function getPaletteVariables(palette: Palette): Record<string, string> {
  const variables: Record<string, string> = {
    "--mantine-color-body": palette.surface,
    "--mantine-color-text": palette.foreground,
    "--mantine-color-dimmed": palette.muted,
    "--mantine-color-placeholder": palette.muted,
    "--mantine-color-disabled": palette.surfaceRaised,
    "--mantine-color-disabled-color": palette.muted,
    "--mantine-color-anchor": palette.primary,
    "--mantine-color-error": palette.danger,
    "--mantine-color-default-border": palette.outline,
  };
  for (const [name, colour] of Object.entries(palette)) variables[`--${kebabCase(name)}`] = colour;
  for (const tone of TONES) {
    const [prefix, colour] = [`--mantine-color-${tone}`, palette[tone]];
    // The light theme's warning colour is brown, which would give a beige tint.
    const tint = tone === "warning" ? DARK_PALETTE.warning : colour;
    variables[`${prefix}-text`] = colour;
    variables[`${prefix}-filled`] = colour;
    variables[`${prefix}-filled-hover`] =
      `color-mix(in srgb, ${colour} 88%, ${palette.foreground})`;
    variables[`${prefix}-light`] = `color-mix(in srgb, ${tint} 13%, transparent)`;
    variables[`${prefix}-light-hover`] = `color-mix(in srgb, ${tint} 17%, transparent)`;
    variables[`${prefix}-light-color`] = colour;
  }
  return variables;
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    "--touch-target": "48px",
    "--plate": "#FFD53D",
    "--on-plate": "#0D0D0D",
    "--hero": "linear-gradient(135deg, #0A1F3A, #0F2855, #14124A)",
    "--on-hero": "#FFFFFF",
    "--on-hero-muted": "#C9D4E3",
    "--paper": "#FFFFFF",
    "--on-paper": "#0D0D0D",
  },
  light: getPaletteVariables(LIGHT_PALETTE),
  dark: getPaletteVariables(DARK_PALETTE),
});

export const CLOSE_BUTTON_PROPS = { "aria-label": "Close", size: 48, iconSize: 24, m: -8 };

const dialogProps = {
  padding: "lg",
  closeButtonProps: CLOSE_BUTTON_PROPS,
  overlayProps: { backgroundOpacity: 0.6 },
};

const dropdownTheme = {
  defaultProps: {
    // A form focuses its first invalid field, whose error an open dropdown would cover.
    openOnFocus: false,
    // The listbox scrolls itself, so that assistive technology knows the arrow keys scroll it.
    withScrollArea: false,
  },
  styles: { options: { maxHeight: 220, overflowY: "auto" } },
};

export const theme = createTheme({
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(LIGHT_PALETTE[tone])])),
    dark: [
      "#F0F0F0",
      "#C8C8C8",
      "#A0A0A0",
      "#8A8A8A",
      "#383838",
      "#2A2A2A",
      "#1F1F1F",
      "#141414",
      "#0A0A0A",
      "#000000",
    ],
  },
  primaryColor: "primary",
  variantColorResolver: (input) => {
    const colours = defaultVariantColorsResolver(input);
    return input.variant === "filled" ? { ...colours, color: "var(--on-primary)" } : colours;
  },
  fontFamily: '"Exo 2", system-ui, sans-serif',
  fontFamilyMonospace: '"JetBrains Mono", monospace',
  headings: {
    sizes: { h1: { fontSize: "1.75rem" }, h2: { fontSize: "1.25rem", fontWeight: "600" } },
  },
  radius: { sm: "0.375rem", md: "0.75rem", lg: "1rem" },
  defaultRadius: "md",
  cursorType: "pointer",
  respectReducedMotion: true,
  components: {
    Button: { defaultProps: { radius: "xl", size: "md", variant: "filled" } },
    Paper: { defaultProps: { radius: "lg", withBorder: true } },
    Portal: { defaultProps: { target: `#${OVERLAY_CONTAINER_ID}` } },
    SegmentedControl: { defaultProps: { radius: "xl", size: "md", color: "primary" } },
    Select: {
      ...dropdownTheme,
      // By default, choosing the selected option again clears the field.
      defaultProps: { ...dropdownTheme.defaultProps, allowDeselect: false },
    },
    MultiSelect: dropdownTheme,
    Modal: { defaultProps: { ...dialogProps, radius: "lg", centered: true } },
    Drawer: { defaultProps: { ...dialogProps, position: "right", size: 480 } },
  },
});
