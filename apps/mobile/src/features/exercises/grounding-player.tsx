import { getStep, type GroundingExercise } from '@tendril/domain/exercises/exercise';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StepProgress } from '@/components/step-progress';
import { DURATIONS_MS, SPACING, useIsCompactLayout } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { ExerciseCaution } from './exercise-caution';
import { ItemTally } from './item-tally';
import { StepControls } from './step-controls';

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
  const stepCount = exercise.steps.length;
  const step = getStep(exercise.steps, stepIndex);
  const isLastStep = stepIndex === stepCount - 1;
  useAnnouncement(`${step.title}. ${step.instruction}`);

  function advanceStep(): void {
    if (isLastStep) onComplete();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          onLeadingPress={onClose}
          title={exercise.title}
          subtitle={`Step ${stepIndex + 1} of ${stepCount}`}
        />
      }
      footer={
        <StepControls stepIndex={stepIndex} onStepChange={setStepIndex}>
          <Button label="Skip" variant="tinted" onPress={advanceStep} />
          <Button label={isLastStep ? 'Finish' : 'Next'} onPress={advanceStep} />
        </StepControls>
      }
    >
      <StepProgress stepNumber={stepIndex + 1} stepCount={stepCount} />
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
          <Heading variant={isCompact ? 'title' : 'headline'} align="center">
            {step.title}
          </Heading>
          <AppText color="textMuted" align="center">
            {step.instruction}
          </AppText>
          {step.itemCount ? <ItemTally itemCount={step.itemCount} /> : null}
        </Animated.View>
      </Card>
      <ExerciseCaution exercise={exercise} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  step: { alignSelf: 'stretch', gap: SPACING.sm },
});
