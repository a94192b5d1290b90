import type { JournalEntry } from '@tendril/domain/records';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { ExerciseIllustration } from '@/features/exercises/exercise-illustration';

import { ItemHeading } from './item-heading';
import { formatJournalDate, getEntryTitle } from './journal-labels';

interface EntryCardProps {
  entry: JournalEntry;
  /** An excerpt or the whole text. */
  children: ReactNode;
}

export function EntryCard({ entry, children }: EntryCardProps): ReactElement {
  const { id: entryId, exerciseId } = entry;

  return (
    <Card
      onPress={() => router.navigate({ pathname: '/journal/entry/[entryId]', params: { entryId } })}
    >
      <ItemHeading
        illustration={
          exerciseId ? <ExerciseIllustration exerciseId={exerciseId} /> : <IconBadge icon="edit" />
        }
        caption={formatJournalDate(entry.createdAt)}
        title={getEntryTitle(entry)}
      />
      {children}
    </Card>
  );
}
