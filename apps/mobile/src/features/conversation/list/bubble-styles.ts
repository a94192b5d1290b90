import { AVATAR_DIAMETERS } from '@/components/companion-avatar';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  getOffsetShadow,
  RADII,
  SIZES,
  SPACING,
  useIsLargeTextLayout,
} from '@/constants/theme';

/** The width that the avatar takes before an assistant bubble. Large text has no avatar. */
export function useAssistantIndent(): number {
  return useIsLargeTextLayout() ? 0 : AVATAR_DIAMETERS.tiny + SPACING.sm;
}

export const useBubbleStyles = createThemedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.md,
  },
  assistant: {
    borderBottomStartRadius: RADII.xs,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: getOffsetShadow(colors.ruledLine),
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: RADII.xs,
    backgroundColor: colors.primary,
    boxShadow: getOffsetShadow(colors.highlight),
  },
}));
