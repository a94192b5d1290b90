import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

import { useDisplayPreferences } from '@/lib/display-preferences';

import { PALETTES, type ThemeColors } from './palettes';

export { ILLUSTRATION_COLORS, type ThemeColors } from './palettes';

export type ColorName = keyof ThemeColors;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const GUTTER = SPACING.lg;
export const RADII = { xs: 4, sm: 10, md: 16, lg: 24, pill: 999 };
export const BORDER_WIDTHS = { thin: 1, thick: 2 };
export const SIZES = { touchTarget: 48, button: 52 };
export const OPACITY = { pressed: 0.7, disabled: 0.45 };
export const DURATIONS_MS = { fast: 150, standard: 250, slow: 500 };

const SERIF_FONT = 'YoungSerif_400Regular';
export const HANDWRITING_FONT = 'Caveat_600SemiBold';

const TYPOGRAPHY = {
  display: { fontFamily: SERIF_FONT, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: SERIF_FONT, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: SERIF_FONT, fontSize: 22, lineHeight: 28 },
  quote: { fontFamily: SERIF_FONT, fontSize: 18, lineHeight: 25 },
  numeral: { fontFamily: SERIF_FONT, fontSize: 15, lineHeight: 20 },
  handwriting: { fontFamily: HANDWRITING_FONT, fontSize: 21, lineHeight: 26 },
  digit: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  labelSmall: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const TEXT_SIZE_SCALES = { standard: 1, large: 1.15, largest: 1.3 };
const MAX_TEXT_SCALE = 2;
/** In points. Body text can double, and headings grow less, so that their words fit a line. */
const MAX_FONT_SIZE_INCREASE = 16;
/** Headers and the tab bar do not scroll, so their text grows less and leaves room for content. */
export const MAX_BAR_FONT_SCALE = 1.2;
const MIN_REGULAR_WIDTH = 340;
const MIN_ROW_WIDTH = 240;
const MIN_FIXED_FOOTER_HEIGHT = 400;

export function useColorSchemeName(): 'light' | 'dark' {
  const systemScheme = useColorScheme();
  const appearance = useDisplayPreferences((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): ThemeColors {
  const palette = PALETTES[useColorSchemeName()];
  const isHighContrast = useDisplayPreferences((state) => state.isHighContrast);
  return isHighContrast ? palette.highContrast : palette.standard;
}

/** Returns a hook for the styles of the active palette. Each palette's sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = new Map<ThemeColors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(createStyles(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

/** Multiplies the Display setting's text scale, for a host that does not scale text itself. */
export const TextScaleContext = createContext(1);

function useAppTextScale(): number {
  const textSize = useDisplayPreferences((state) => state.textSize);
  return TEXT_SIZE_SCALES[textSize] * use(TextScaleContext);
}

interface TypographyProps {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

/** Props for text or an input. The app's and the system's scales multiply, up to `maxScale`. */
export function useTypography(variant: TextVariant, maxScale = MAX_TEXT_SCALE): TypographyProps {
  const style = TYPOGRAPHY[variant];
  const scaleLimit = Math.min(maxScale, 1 + MAX_FONT_SIZE_INCREASE / style.fontSize);
  const scale = Math.min(useAppTextScale(), scaleLimit);
  return {
    style: { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale },
    maxFontSizeMultiplier: scaleLimit / scale,
  };
}

/** The window's size divided by the text scale, which measures how much text fits. */
function useScaledWindowSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale * useAppTextScale(), MAX_TEXT_SCALE);
  return { width: width / scale, height: height / scale };
}

/** True on a narrow phone or with large text, where drawings shrink and columns stack. */
export function useIsCompactLayout(): boolean {
  return useScaledWindowSize().width < MIN_REGULAR_WIDTH;
}

/** True with very large text, which needs a line's whole width: no icon or value fits beside it. */
export function useIsLargeTextLayout(): boolean {
  return useScaledWindowSize().width < MIN_ROW_WIDTH;
}

/** True with very large text on a short phone, where a fixed footer would hide the content. */
export function useIsShortLayout(): boolean {
  return useScaledWindowSize().height < MIN_FIXED_FOOTER_HEIGHT;
}

/** The `boxShadow` value of the solid shadow under bubbles and featured cards. */
export function getOffsetShadow(color: string): string {
  return `3px 3px 0px ${color}`;
}
