import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/theme';
import { useOscillation } from '@/lib/use-oscillation';

import { ClosedEyes, EYE_X_POSITIONS, EYE_Y_POSITION } from './companion-face';
import { CompanionFigure, type CompanionFigureProps } from './companion-figure';
import { Drawing } from './drawing';

const BREATH_PERIOD_MS = 4800;
// The eased phase is above this value for about 140 ms at the top of each breath.
const BLINK_THRESHOLD = 0.998;

/** Breathes and blinks with view transforms and opacity only, so the drawing is never redrawn. */
export function AnimatedCompanion({ pose, size }: CompanionFigureProps): ReactElement {
  const phase = useOscillation(BREATH_PERIOD_MS);
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 + phase.get() * 0.015 }, { scaleY: 1 + phase.get() * 0.04 }],
  }));
  const blinkStyle = useAnimatedStyle(() => ({ opacity: phase.get() > BLINK_THRESHOLD ? 1 : 0 }));
  const hasOpenEyes = pose === 'idle' || pose === 'concerned';

  return (
    <Animated.View style={[styles.figure, breathStyle]}>
      <CompanionFigure pose={pose} size={size} />
      {hasOpenEyes && (
        <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>
          <Drawing size={size} strokeWidth={4}>
            {EYE_X_POSITIONS.map((x) => (
              <Circle
                key={x}
                cx={x}
                cy={EYE_Y_POSITION}
                r={9}
                fill={ILLUSTRATION_COLORS.cream}
                stroke="none"
              />
            ))}
            <ClosedEyes />
          </Drawing>
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ figure: { transformOrigin: 'bottom' } });
