import { AVATAR_DIAMETERS } from '@/components/companion-avatar';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  getOffsetShadow,
  RADII,
  SIZES,
  SPACING,
} from '@/constants/theme';

/** Aligns content with the assistant's bubbles. */
export const ASSISTANT_INDENT = AVATAR_DIAMETERS.tiny + SPACING.sm;

export const useBubbleStyles = createThemedStyles((colors) => ({
  assistantRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingEnd: SPACING.xl,
  },
  userRow: { alignItems: 'flex-end', paddingStart: ASSISTANT_INDENT + SPACING.xl },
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
    borderBottomEndRadius: RADII.xs,
    backgroundColor: colors.primary,
    boxShadow: getOffsetShadow(colors.highlight),
  },
}));
