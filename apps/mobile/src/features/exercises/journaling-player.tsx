import type { WrittenExercise } from '@tendril/domain/exercises/exercise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING, useIsCompactLayout } from '@/constants/theme';

import { AnswerField } from './answer-field';
import { describeExercise } from './exercise-labels';
import type { AnswerDrafts } from './use-answer-drafts';

interface JournalingPlayerProps {
  exercise: WrittenExercise;
  drafts: AnswerDrafts;
  onSave: () => void;
  onClose: () => void;
}

/** Shows every question on one page. They can be answered in any order, or left blank. */
export function JournalingPlayer({
  exercise,
  drafts,
  onSave,
  onClose,
}: JournalingPlayerProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          leading="close"
          onLeadingPress={onClose}
          title={exercise.title}
          subtitle={describeExercise(exercise)}
        />
      }
      footer={<Button label="Save to journal" disabled={!drafts.isValid} onPress={onSave} />}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { flex: 1, gap: SPACING.xs },
  step: { gap: SPACING.sm, marginTop: SPACING.xs },
});
