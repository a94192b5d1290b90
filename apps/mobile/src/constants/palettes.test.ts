import { PALETTES, type ThemeColors } from './palettes';

type ColorPair = [foreground: keyof ThemeColors, background: keyof ThemeColors];

function pairColors(foregrounds: (keyof ThemeColors)[], backgrounds: (keyof ThemeColors)[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...pairColors(
    ['text', 'textMuted', 'primary', 'danger', 'success'],
    ['background', 'surface', 'surfaceTinted'],
  ),
  ...pairColors(['text', 'textMuted', 'primary'], ['primaryTint', 'dangerTint', 'successTint']),
  ...pairColors(['onPrimary'], ['primary', 'danger']),
  ['danger', 'dangerTint'],
  ['success', 'successTint'],
  ['onHighlight', 'highlight'],
  ['background', 'text'],
];

const CONTROL_PAIRS = pairColors(
  ['outline', 'control'],
  ['background', 'surface', 'surfaceTinted'],
);

function getRelativeLuminance(hexColor: string) {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the known ratio of mid gray on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { name: 'light', colors: PALETTES.light.standard, minTextRatio: 4.5 },
  { name: 'dark', colors: PALETTES.dark.standard, minTextRatio: 4.5 },
  { name: 'high-contrast light', colors: PALETTES.light.highContrast, minTextRatio: 7 },
  { name: 'high-contrast dark', colors: PALETTES.dark.highContrast, minTextRatio: 7 },
])('the $name palette', ({ colors, minTextRatio }) => {
  it.each(TEXT_PAIRS)(
    `gives %s on %s a text contrast of ${minTextRatio}:1`,
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minTextRatio,
      );
    },
  );

  it.each(CONTROL_PAIRS)('gives %s on %s a non-text contrast of 3:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
