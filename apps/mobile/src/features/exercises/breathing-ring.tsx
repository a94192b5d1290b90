import type { BreathPhase } from '@tendril/domain/exercises/exercise';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { CompanionAvatar } from '@/components/companion-avatar';
import {
  createThemedStyles,
  DURATIONS_MS,
  RADII,
  useColors,
  useColorSchemeName,
} from '@/constants/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_WIDTH = 6;
const AVATAR_RATIO = 0.62;

interface BreathingRingProps {
  diameter: number;
  /** Null returns the ring to rest. */
  phase: BreathPhase | null;
  /** The fraction of the track that is filled when `phase` ends. */
  progress: number;
}

export function BreathingRing({ diameter, phase, progress }: BreathingRingProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const isDark = useColorSchemeName() === 'dark';
  const isMotionReduced = useReducedMotion();
  const volume = useSharedValue(0);
  const filledFraction = useSharedValue(0);
  const center = diameter / 2;
  const radius = center - TRACK_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const track = { cx: center, cy: center, r: radius, strokeWidth: TRACK_WIDTH };

  useEffect(() => {
    const duration = phase ? phase.durationSec * 1000 : DURATIONS_MS.slow;
    // `volume` also drives the fade that replaces scaling, so it always animates.
    const timing = { duration, easing: Easing.inOut(Easing.sin), reduceMotion: ReduceMotion.Never };
    volume.set(withTiming(phase?.endVolume ?? 0, timing));
    filledFraction.set(withTiming(progress, { duration, easing: Easing.linear }));
  }, [phase, progress, volume, filledFraction]);

  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));
  const haloStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: volume.get(), transform: [{ scale: 0.9 }] }
      : { transform: [{ scale: interpolate(volume.get(), [0, 1], [0.56, 0.9]) }] },
  );
  const avatarStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isMotionReduced ? 1 : interpolate(volume.get(), [0, 1], [0.78, 1]) }],
  }));

  return (
    <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
      <View style={styles.track}>
        <Svg width={diameter} height={diameter}>
          <Circle {...track} stroke={colors.border} fill={colors.surfaceTinted} />
          <AnimatedCircle
            {...track}
            stroke={isDark ? colors.highlight : colors.primary}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={progressProps}
          />
        </Svg>
      </View>
      <Animated.View style={[styles.halo, haloStyle]} />
      <Animated.View style={avatarStyle}>
        <CompanionAvatar pose={phase ? 'breathing' : 'idle'} size={diameter * AVATAR_RATIO} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at three o'clock.
  track: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill, backgroundColor: colors.ruledLine },
}));
