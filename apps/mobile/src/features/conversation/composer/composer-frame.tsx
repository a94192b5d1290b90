import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles, RADII, SIZES, SPACING } from '@/constants/theme';

interface ComposerFrameProps extends ViewProps {
  state?: 'idle' | 'focused' | 'invalid' | 'disabled';
}

/** The outline of the text input and of whatever replaces it, so that their heights agree. */
export function ComposerFrame({
  state = 'idle',
  style,
  ...viewProps
}: ComposerFrameProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, styles[state], style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    backgroundColor: colors.surface,
  },
  idle: { borderColor: colors.outline },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceTinted },
}));
