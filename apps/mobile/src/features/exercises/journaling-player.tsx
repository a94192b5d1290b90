import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { FieldError } from '@/components/field-error';
import { SPACING, useIsCompactLayout } from '@/constants/theme';

import { AnswerField } from './answer-field';
import { describeExercise } from './exercise-labels';
import { PlayerScreen } from './player-screen';
import type { AnswerFormProps } from './use-answer-drafts';

/** Shows every question on one page. They can be answered in any order, or left blank. */
export function JournalingPlayer({
  exercise,
  drafts,
  onSave,
  onClose,
}: AnswerFormProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <PlayerScreen
      exercise={exercise}
      subtitle={describeExercise(exercise)}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <>
          {drafts.oversizedStepIndexes.length > 0 && (
            <FieldError message="Shorten an answer to save." />
          )}
          <Button label="Save to journal" disabled={!drafts.isValid} onPress={onSave} />
        </>
      }
    >
      <Card variant="tinted" direction="row">
        {!isCompact && <CompanionAvatar />}
        <View style={styles.introduction}>
          <AppText variant="labelSmall">{exercise.summary}</AppText>
          <AppText variant="caption">{exercise.caution}</AppText>
        </View>
      </Card>
      {exercise.steps.map((step, stepIndex) => (
        <View key={step.question} style={styles.step}>
          <View>
            <AppText role="heading" variant="quote">
              {step.question}
            </AppText>
            <AppText variant="caption">{step.guidance}</AppText>
          </View>
          <AnswerField step={step} draftKey={drafts.getDraftKey(stepIndex)} />
        </View>
      ))}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { flex: 1, gap: SPACING.xs },
  step: { gap: SPACING.sm, marginTop: SPACING.xs },
});
