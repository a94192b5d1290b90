import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATION_COLORS, RADII } from '@/constants/theme';

import { AnimatedCompanion } from './illustrations/animated-companion';
import type { CompanionPose } from './illustrations/companion-face';
import { CompanionFigure } from './illustrations/companion-figure';

export type { CompanionPose };

export const AVATAR_DIAMETERS = {
  tiny: 34,
  small: 40,
  medium: 64,
  large: 112,
  xlarge: 150,
  hero: 200,
};
const FIGURE_RATIO = 0.84;

interface CompanionAvatarProps {
  pose?: CompanionPose;
  /** A named size or a diameter. `tiny` is for list rows, and does not move. */
  size?: keyof typeof AVATAR_DIAMETERS | number;
}

/** Pip on a mint circle, which keeps the dark outline visible in dark mode. */
export function CompanionAvatar({
  pose = 'idle',
  size = 'medium',
}: CompanionAvatarProps): ReactElement {
  const diameter = typeof size === 'number' ? size : AVATAR_DIAMETERS[size];
  const Figure = size === 'tiny' ? CompanionFigure : AnimatedCompanion;

  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      <Figure pose={pose} size={diameter * FIGURE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: ILLUSTRATION_COLORS.mint,
  },
});
