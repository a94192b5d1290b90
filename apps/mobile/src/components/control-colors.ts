import { useColors, type ColorName } from '@/constants/theme';

export const CONTROL_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'primary' },
  neutral: { background: 'surface', foreground: 'text' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerTinted: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'primary' },
  muted: { background: null, foreground: 'textMuted' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

interface ControlColors {
  backgroundColor: string;
  foreground: ColorName;
}

export function useControlColors(variant: ControlVariant): ControlColors {
  const colors = useColors();
  const { background, foreground } = CONTROL_COLORS[variant];
  return { backgroundColor: background ? colors[background] : 'transparent', foreground };
}
