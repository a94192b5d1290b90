import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useSyncExternalStore, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { formatPastDate } from '@/lib/format-date';

const REFRESH_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(timer);
  };
}

function formatDay(date: Date): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return formatPastDate(date, 'longWithWeekday');
}

export function DaySeparator({ date }: { date: Date }): ReactElement {
  // "Today" becomes "Yesterday" in a thread that stays open over midnight.
  const label = useSyncExternalStore(subscribeToClock, () => formatDay(date));
  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" align="center">
      {label}
    </AppText>
  );
}
