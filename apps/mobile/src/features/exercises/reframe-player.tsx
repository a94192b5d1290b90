import { getStep } from '@tendril/domain/exercises/exercise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { AnswerField } from './answer-field';
import { StepScreen } from './step-screen';
import { ThoughtCard } from './thought-card';
import type { AnswerFormProps } from './use-answer-drafts';

interface ReframePlayerProps extends AnswerFormProps {
  /** Called before each step after the first. */
  onAdvance: () => void;
}

/** Asks one question at a time about the thought from the first step, which stays in view. */
export function ReframePlayer({
  exercise,
  drafts,
  onAdvance,
  onSave,
  onClose,
}: ReframePlayerProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const lastAnsweredIndex = drafts.answers.findLastIndex((text) => text !== '');
  const [stepIndex, setStepIndex] = useState(Math.max(0, lastAnsweredIndex));
  const step = getStep(exercise.steps, stepIndex);
  const isBlank = (drafts.answers[stepIndex] ?? '').trim() === '';
  const isSkippable = stepIndex > 0;
  useAnnouncement(step.question);

  function advanceStep(): void {
    onAdvance();
    setStepIndex(stepIndex + 1);
  }

  return (
    <StepScreen
      exercise={exercise}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      onClose={onClose}
      action={
        stepIndex === exercise.steps.length - 1 ? (
          <Button label="Save to journal" disabled={!drafts.isValid} onPress={onSave} />
        ) : (
          <Button
            label={isBlank && isSkippable ? 'Skip' : 'Next'}
            variant={isBlank && isSkippable ? 'tinted' : 'primary'}
            disabled={(isBlank && !isSkippable) || drafts.oversizedStepIndexes.includes(stepIndex)}
            onPress={advanceStep}
          />
        )
      }
    >
      {stepIndex > 0 && <ThoughtCard kind="original" text={drafts.answers[0]} />}
      <View style={styles.prompt}>
        {!isCompact && <CompanionAvatar />}
        <View style={styles.question}>
          <Heading variant="title">{step.question}</Heading>
          <AppText color="textMuted">{step.guidance}</AppText>
        </View>
      </View>
      <AnswerField
        key={stepIndex}
        step={step}
        draftKey={drafts.getDraftKey(stepIndex)}
        // In a compact layout the keyboard would hide the unread question.
        autoFocus={!isCompact}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  question: { flex: 1, gap: SPACING.xs },
});
