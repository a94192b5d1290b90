import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';

import { ItemHeading } from './item-heading';
import type { DayItem } from './journal-items';
import { formatJournalDate, getDayLabel, getExcerpt } from './journal-labels';
import { openDayPage } from './open-day-page';
import { SmallStepLine } from './small-step-line';

export function DayPageCard({ item }: { item: DayItem }): ReactElement {
  const { day, smallStep } = item;

  return (
    <Card variant="tinted" onPress={() => openDayPage(day.id)}>
      <ItemHeading
        illustration={<DayIllustration dayNumber={day.dayNumber} size="small" />}
        caption={`${getDayLabel(item)} · ${formatJournalDate(item.date)}`}
        title={day.title}
      />
      {day.reflection ? (
        <AppText variant="quote" numberOfLines={3}>
          “{getExcerpt(day.reflection)}”
        </AppText>
      ) : null}
      {smallStep && <SmallStepLine step={smallStep} variant="caption" />}
    </Card>
  );
}
