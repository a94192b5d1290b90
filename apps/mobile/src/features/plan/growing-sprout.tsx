import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Drawing, DRAWING_UNITS } from '@/components/illustrations/drawing';
import { Landscape } from '@/components/illustrations/landscape';
import { Leaf } from '@/components/illustrations/leaf';
import { StampFrame } from '@/components/illustrations/stamp-frame';
import { ILLUSTRATION_COLORS } from '@/constants/theme';
import { useOscillation } from '@/lib/use-oscillation';

const PART_DURATION_MS = 900;
const SWAY_PERIOD_MS = 3600;
const SWAY_DEGREES = 4;

const ROOT = { x: 100, y: 152 };
const TIP = { x: 100, y: 84 };
const LEAVES = [
  { x: 100, y: 134, angle: -158, length: 40 },
  { x: 100, y: 122, angle: -24, length: 44, color: ILLUSTRATION_COLORS.citron },
  { x: 100, y: 104, angle: -148, length: 32, color: ILLUSTRATION_COLORS.citron },
];

interface GrowingPartProps {
  /** The point that the part grows from. */
  origin: { x: number; y: number };
  /** The part's position in the sequence of growth. */
  index: number;
  children: ReactNode;
}

function GrowingPart({ origin, index, children }: GrowingPartProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: isMotionReduced ? 1 : progress.get() }],
  }));

  useEffect(() => {
    const growth = withTiming(1, { duration: PART_DURATION_MS, reduceMotion: ReduceMotion.Never });
    progress.set(withDelay(index * PART_DURATION_MS, growth, ReduceMotion.Never));
  }, [index, progress]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: [origin.x, origin.y, 0] }, growthStyle]}
    >
      <Drawing size={DRAWING_UNITS}>{children}</Drawing>
    </Animated.View>
  );
}

/** An illustration whose plant grows part by part. Under Reduce Motion the parts fade in. */
export function GrowingSprout(): ReactElement {
  const phase = useOscillation(SWAY_PERIOD_MS);
  const swayStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(phase.get() - 0.5) * SWAY_DEGREES}deg` }],
  }));

  return (
    <View>
      <Drawing size={DRAWING_UNITS}>
        <StampFrame />
        <Landscape scene="noon" />
      </Drawing>
      <Animated.View style={[StyleSheet.absoluteFill, styles.plant, swayStyle]}>
        <GrowingPart origin={ROOT} index={0}>
          <Path d="M100 152C98 130 101 106 100 84" />
        </GrowingPart>
        {LEAVES.map((leaf, index) => (
          <GrowingPart key={leaf.y} origin={leaf} index={index + 1}>
            <Leaf {...leaf} />
          </GrowingPart>
        ))}
        <GrowingPart origin={TIP} index={LEAVES.length + 1}>
          <Path d="M100 84C99 66 114 58 123 66C130 74 122 84 115 80C111 78 112 73 116 73" />
        </GrowingPart>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ plant: { transformOrigin: [ROOT.x, ROOT.y, 0] } });
