import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { createThemedStyles, RADII, SPACING } from '@/constants/theme';
import { useOscillation } from '@/lib/use-oscillation';

import { AssistantRow } from './assistant-row';
import { useBubbleStyles } from './bubble-styles';

const WAVE_PERIOD_MS = 1400;
const PEAK_PHASES = [0, 0.5, 1];

function Dot({
  phase,
  peakPhase,
}: {
  phase: SharedValue<number>;
  peakPhase: number;
}): ReactElement {
  const styles = useStyles();
  const scaleRange = useReducedMotion() ? 0 : 0.25;
  const waveStyle = useAnimatedStyle(() => {
    const distance = Math.abs(phase.get() - peakPhase);
    return { opacity: 1 - distance * 0.7, transform: [{ scale: 1 - distance * scaleRange }] };
  });
  return <Animated.View style={[styles.dot, waveStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const bubbleStyles = useBubbleStyles();
  const styles = useStyles();
  const phase = useOscillation(WAVE_PERIOD_MS, 'fade');
  return (
    <AssistantRow>
      <View
        accessible
        role="progressbar"
        aria-label="Pip is thinking"
        style={[bubbleStyles.bubble, bubbleStyles.assistant, styles.dots]}
      >
        {PEAK_PHASES.map((peakPhase) => (
          <Dot key={peakPhase} phase={phase} peakPhase={peakPhase} />
        ))}
      </View>
    </AssistantRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
