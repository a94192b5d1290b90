import { getStep, type GroundingExercise } from '@tendril/domain/exercises/exercise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { DURATIONS_MS, SPACING, useIsCompactLayout } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { ItemTally } from './item-tally';
import { StepScreen } from './step-screen';

interface GroundingPlayerProps {
  exercise: GroundingExercise;
  onComplete: () => void;
  onClose: () => void;
}

export function GroundingPlayer({
  exercise,
  onComplete,
  onClose,
}: GroundingPlayerProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const [stepIndex, setStepIndex] = useState(0);
  const step = getStep(exercise.steps, stepIndex);
  const isLastStep = stepIndex === exercise.steps.length - 1;
  useAnnouncement(`${step.title}. ${step.instruction}`);

  function advanceStep(): void {
    if (isLastStep) onComplete();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <StepScreen
      exercise={exercise}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      onClose={onClose}
      action={
        <View style={styles.actions}>
          <Button label="Skip" variant="tinted" style={styles.action} onPress={advanceStep} />
          <Button
            label={isLastStep ? 'Finish' : 'Next'}
            style={styles.action}
            onPress={advanceStep}
          />
        </View>
      }
    >
      <Card variant="ruled" style={styles.card}>
        <CompanionAvatar
          pose={step.itemCount ? 'idle' : 'breathing'}
          size={isCompact ? 'medium' : 'xlarge'}
        />
        <Animated.View
          key={stepIndex}
          entering={FadeIn.duration(DURATIONS_MS.slow)}
          style={styles.step}
        >
          <Heading variant="headline" align="center">
            {step.title}
          </Heading>
          <AppText color="textMuted" align="center">
            {step.instruction}
          </AppText>
          {step.itemCount ? <ItemTally itemCount={step.itemCount} /> : null}
        </Animated.View>
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  step: { alignSelf: 'stretch', gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
