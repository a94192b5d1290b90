import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';

import { DayPageCard } from './day-page-card';
import { EntryCard } from './entry-card';
import { ItemHeading } from './item-heading';
import type { JournalItem } from './journal-items';
import { getEntryExcerpt } from './journal-labels';

export function JournalRow({ item }: { item: JournalItem }): ReactElement {
  switch (item.kind) {
    case 'day':
      return <DayPageCard item={item} />;
    case 'entry':
      return (
        <EntryCard entry={item.entry}>
          <AppText numberOfLines={3}>{getEntryExcerpt(item.entry)}</AppText>
        </EntryCard>
      );
    case 'recap':
      return (
        <Card onPress={() => router.navigate({ pathname: '/recap', params: { planId: item.id } })}>
          <ItemHeading
            illustration={<IconBadge icon="book" variant="highlight" />}
            caption="Look back on all ten days"
            title={item.plan.title}
          />
        </Card>
      );
  }
}
