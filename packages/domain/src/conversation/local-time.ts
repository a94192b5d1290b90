import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

interface LocalTime {
  date: string;
  weekday: string;
  time: string;
}

/** An instant as a prompt states it. Server only, because Hermes cannot run `@date-fns/tz`. */
export function describeLocalTime(instant: Date, timeZone: string): LocalTime {
  const localInstant = new TZDate(instant, timeZone);
  return {
    date: format(localInstant, 'MMMM d, yyyy'),
    weekday: format(localInstant, 'EEEE'),
    time: format(localInstant, 'HH:mm'),
  };
}
