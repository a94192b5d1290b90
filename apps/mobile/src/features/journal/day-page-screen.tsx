import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { SPACING } from '@/constants/theme';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { SmallStepCard } from '@/features/home/small-step-card';
import { MoodChange } from '@/features/mood/mood-change';

import { EntryCard } from './entry-card';
import { EntryText } from './entry-text';
import { useJournalRecords } from './journal-data';
import { buildDayItems } from './journal-items';
import { formatJournalDate, getDayLabel } from './journal-labels';
import { JournalStatusScreen } from './journal-status-screen';

const ILLUSTRATION_SIZE = 140;

export function DayPageScreen(): ReactElement {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  const { data: records, status, retryQuery } = useJournalRecords();
  const item = buildDayItems(records).find(({ id }) => id === dayId);
  if (!item) return <JournalStatusScreen status={status} onRetry={retryQuery} />;
  const { day, mood, entries, smallStep } = item;

  return (
    <Screen
      header={
        <ScreenHeader
          leading="back"
          title={getDayLabel(item)}
          subtitle={`${day.topic} · ${formatJournalDate(item.date)}`}
        />
      }
    >
      <Card variant="ruled" style={styles.cover}>
        <DayIllustration dayNumber={day.dayNumber} size={ILLUSTRATION_SIZE} />
        <Heading variant="title" align="center">
          {day.title}
        </Heading>
        <MoodChange mood={mood} />
      </Card>
      {day.reflection ? (
        <>
          <SectionLabel>In your words</SectionLabel>
          <Card variant="featured">
            <AppText variant="quote" selectable>
              “{day.reflection}”
            </AppText>
          </Card>
        </>
      ) : null}
      <SectionLabel>The exercise</SectionLabel>
      {entries.length === 0 && <ExerciseRow exerciseId={day.exercise.exerciseId} />}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry}>
          <EntryText entry={entry} />
        </EntryCard>
      ))}
      {smallStep && <SmallStepCard step={smallStep} showsFollowUp={false} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
});
