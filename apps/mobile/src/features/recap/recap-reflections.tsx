import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { SectionLabel } from '@/components/section-label';
import { ItemHeading } from '@/features/journal/item-heading';
import type { DayItem } from '@/features/journal/journal-items';
import { getExcerpt } from '@/features/journal/journal-labels';
import { openDayPage } from '@/features/journal/open-day-page';

const MAX_LINE_COUNT = 6;

/** The first, middle and last reflections of a plan. Renders nothing when there is none. */
export function RecapReflections({ dayItems }: { dayItems: DayItem[] }): ReactElement | null {
  const days = dayItems.map((item) => item.day).filter((day) => day.reflection);
  const quotedIndexes = [0, Math.floor((days.length - 1) / 2), days.length - 1];
  const quotedDays = days.filter((_, index) => quotedIndexes.includes(index));
  if (quotedDays.length === 0) return null;

  return (
    <>
      <SectionLabel>In your own words</SectionLabel>
      {quotedDays.map((day) => (
        <Card
          key={day.id}
          variant={day === quotedDays.at(-1) ? 'featured' : 'tinted'}
          onPress={() => openDayPage(day.id)}
        >
          <ItemHeading
            illustration={<DayIllustration dayNumber={day.dayNumber} size="small" />}
            caption={`Day ${day.dayNumber}`}
            title={day.title}
          />
          <AppText variant="quote" numberOfLines={MAX_LINE_COUNT}>
            “{getExcerpt(day.reflection ?? '')}”
          </AppText>
        </Card>
      ))}
    </>
  );
}
