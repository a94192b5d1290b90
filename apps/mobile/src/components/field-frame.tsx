import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles, getOffsetShadow, RADII } from '@/constants/theme';

interface FieldFrameProps extends ViewProps {
  isFocused: boolean;
  isInvalid: boolean;
}

/** The border of an input, with its focus and error states. */
export function FieldFrame({
  isFocused,
  isInvalid,
  style,
  ...viewProps
}: FieldFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: getOffsetShadow(colors.highlight) },
  invalid: { borderColor: colors.danger },
}));
