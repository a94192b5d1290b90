import { listExercisesForNeed } from '@tendril/domain/exercises/catalog';
import { EXERCISE_NEEDS, type ExerciseNeed } from '@tendril/domain/exercises/exercise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Heading } from '@/components/heading';
import type { IconName } from '@/components/icon';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { SPACING } from '@/constants/theme';

import { BreathingShortcut } from './breathing-shortcut';
import { ExerciseRow } from './exercise-row';

const NEEDS: Record<ExerciseNeed, { label: string; heading: string; icon: IconName }> = {
  calmDown: { label: 'Calm down', heading: 'To calm down', icon: 'leaf' },
  sleep: { label: 'Sleep', heading: 'To get to sleep', icon: 'moon' },
  racingThoughts: { label: 'Racing thoughts', heading: 'For racing thoughts', icon: 'wind' },
  selfKindness: {
    label: 'Be kinder to myself',
    heading: 'To be kinder to yourself',
    icon: 'heart',
  },
};

export function ExerciseLibraryScreen(): ReactElement {
  const [selectedNeed, setSelectedNeed] = useState<ExerciseNeed | null>(null);
  const visibleNeeds = selectedNeed ? [selectedNeed] : EXERCISE_NEEDS;

  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <View>
        <AppText variant="handwriting">A few minutes for you</AppText>
        <Heading highlight="help">What would help?</Heading>
      </View>
      <BreathingShortcut />
      <ChipRow layout="scroll" style={styles.needs}>
        {EXERCISE_NEEDS.map((need) => (
          <Chip
            key={need}
            label={NEEDS[need].label}
            icon={NEEDS[need].icon}
            selected={need === selectedNeed}
            onPress={() => setSelectedNeed(need === selectedNeed ? null : need)}
          />
        ))}
      </ChipRow>
      {visibleNeeds.map((need) => (
        <View key={need} style={styles.section}>
          <SectionLabel>{NEEDS[need].heading}</SectionLabel>
          {listExercisesForNeed(need)
            .filter((exercise) => selectedNeed !== null || exercise.needs[0] === need)
            .map((exercise) => (
              <ExerciseRow key={exercise.id} exerciseId={exercise.id} />
            ))}
        </View>
      ))}
      <AppText variant="caption" align="center">
        Every exercise is free, and works offline.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  needs: { marginTop: SPACING.xs },
  section: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
