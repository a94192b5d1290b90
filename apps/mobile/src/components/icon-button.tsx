import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';

import { IconBadge, type IconBadgeProps } from './icon-badge';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends IconBadgeProps, Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  size,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <IconBadge icon={icon} variant={variant} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
