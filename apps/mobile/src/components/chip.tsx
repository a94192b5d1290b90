import type { ReactElement } from 'react';

import { BORDER_WIDTHS, createThemedStyles, RADII, SIZES, SPACING } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When set, the chip is a checkbox, or a radio with `role="radio"`. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  selected,
  icon,
  onPress,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  const leadingIcon = selected ? 'check' : icon;

  function handlePress(): unknown {
    playHaptic('selection');
    return onPress?.();
  }

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={handlePress}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchableProps}
    >
      {leadingIcon && <Icon name={leadingIcon} color={color} size="small" />}
      <AppText variant="labelSmall" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
