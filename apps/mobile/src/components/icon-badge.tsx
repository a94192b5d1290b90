import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';

import { useControlColors, type ControlVariant } from './control-colors';
import { Icon, type IconName } from './icon';

const DIAMETERS = { small: 36, medium: SIZES.touchTarget, large: 68 };

export interface IconBadgeProps {
  icon: IconName;
  variant?: ControlVariant;
  size?: keyof typeof DIAMETERS;
}

/** An icon on a circle. `IconButton` is the pressable form. */
export function IconBadge({
  icon,
  variant = 'tinted',
  size = 'medium',
}: IconBadgeProps): ReactElement {
  const { backgroundColor, foreground } = useControlColors(variant);
  const diameter = DIAMETERS[size];

  return (
    <View style={[styles.circle, { backgroundColor, width: diameter, height: diameter }]}>
      <Icon name={icon} color={foreground} size={size === 'large' ? 'large' : 'medium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
