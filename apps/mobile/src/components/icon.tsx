import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import { useColors, type ColorName } from '@/constants/theme';

export type { IconName };

const ICON_SIZES = { small: 16, medium: 22, large: 28 };

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'primary', size = 'medium' }: IconProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const boxSize = ICON_SIZES[size];
  // Android draws the symbol as text, which the system font scale would push out of its box.
  const glyphSize = Platform.OS === 'android' ? boxSize / fontScale : boxSize;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ...ICONS[name], web: ICONS[name].android }}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: boxSize, height: boxSize }}
      />
    </View>
  );
}
