import type { ExerciseId } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { SPACING } from '@/constants/theme';

import { saveExerciseFeedback } from './exercise-data';

const OPTIONS = [
  {
    didHelp: true,
    label: 'It helped',
    icon: 'thumbUp',
    response: 'Good to know. That one’s a keeper.',
  },
  {
    didHelp: false,
    label: 'Not really',
    icon: 'thumbDown',
    response: 'That’s okay. Not every one fits.',
  },
] as const;

export function FeedbackQuestion({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const [answer, setAnswer] = useState<boolean | null>(null);
  const response = OPTIONS.find((option) => option.didHelp === answer)?.response;

  function selectAnswer(didHelp: boolean): void {
    setAnswer(didHelp);
    saveExerciseFeedback(exerciseId, didHelp);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="labelSmall" align="center">
        {response ?? 'Did that help?'}
      </AppText>
      <ChipRow layout="center" role="radiogroup" aria-label="Did that help?">
        {OPTIONS.map(({ didHelp, label, icon }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            icon={icon}
            selected={answer === didHelp}
            onPress={() => selectAnswer(didHelp)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.sm } });
