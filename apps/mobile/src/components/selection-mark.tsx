import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles, RADII } from '@/constants/theme';

import { Icon } from './icon';

const MARK_SIZE = 26;

interface SelectionMarkProps {
  checked: boolean;
  shape: 'circle' | 'square';
}

/** The drawn state of a checkbox or radio. Its parent is the control. */
export function SelectionMark({ checked, shape }: SelectionMarkProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[shape], checked && styles.checked]}>
      {checked && <Icon name="check" color="onPrimary" size="small" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.primary,
  },
  circle: { borderRadius: RADII.pill },
  square: { borderRadius: 2 * RADII.xs },
  checked: { backgroundColor: colors.primary },
}));
