import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  BORDER_WIDTHS,
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  useColors,
  useIsLargeTextLayout,
} from '@/constants/theme';

import { AppText } from './app-text';
import { CONTROL_COLORS, useControlColors, type ControlVariant } from './control-colors';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ControlVariant;
  size?: 'medium' | 'small';
  /** An icon's name, or a drawing such as a logo. */
  icon?: IconName | ReactElement;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  busy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { backgroundColor, foreground } = useControlColors(variant);
  const isLargeText = useIsLargeTextLayout();
  const iconElement =
    typeof icon === 'string'
      ? !isLargeText && <Icon name={icon} color={foreground} size={size} />
      : icon;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        styles[size],
        variant !== 'plain' && styles.filled,
        CONTROL_COLORS[variant].background === 'surface' && styles.bordered,
        { backgroundColor },
        style,
      ]}
      {...touchableProps}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : iconElement}
      <AppText
        variant={size === 'small' ? 'labelSmall' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // A pill on one line. A larger radius would cut into a wrapped label.
    borderRadius: RADII.lg + SPACING.sm,
  },
  medium: { minHeight: SIZES.button },
  small: { minHeight: SIZES.touchTarget },
  filled: { paddingHorizontal: SPACING.lg },
  bordered: { borderWidth: BORDER_WIDTHS.thin, borderColor: colors.border },
  label: { flexShrink: 1, minWidth: 0 },
}));
