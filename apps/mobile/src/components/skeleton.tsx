import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, RADII, SIZES } from '@/constants/theme';
import { useOscillation } from '@/lib/use-oscillation';

const PULSE_PERIOD_MS = 1800;

interface SkeletonProps {
  shape?: 'line' | 'heading' | 'row' | 'card';
  width?: DimensionValue;
  /** Overrides the height of `shape`. */
  height?: number;
}

/** A placeholder block. Place it inside a `SkeletonGroup`. */
export function Skeleton({ shape = 'card', width = '100%', height }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const phase = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - phase.get() / 2 }));

  return (
    <Animated.View
      style={[
        styles.block,
        styles[shape],
        { width },
        height !== undefined && { height },
        pulseStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.primaryTint },
  line: { height: 16, borderRadius: RADII.sm },
  heading: { height: 36, borderRadius: RADII.sm },
  row: { height: SIZES.button, borderRadius: RADII.md },
  card: { height: 84, borderRadius: RADII.lg },
}));
