import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { formatPastDate } from '@/lib/format-date';

import { useClockValue } from '../use-clock-value';

function formatDay(date: Date): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return formatPastDate(date, 'longWithWeekday');
}

export function DaySeparator({ date }: { date: Date }): ReactElement {
  // "Today" becomes "Yesterday" in a thread that stays open over midnight.
  const label = useClockValue(() => formatDay(date));
  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" align="center">
      {label}
    </AppText>
  );
}
