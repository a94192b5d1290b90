import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DATE_PATTERNS = {
  short: 'MMM d',
  shortWithWeekday: 'EEE, MMM d',
  shortWithYear: 'MMM d, yyyy',
  long: 'MMMM d',
  longWithWeekday: 'EEEE, MMMM d',
  longWithYear: 'MMMM d, yyyy',
  full: 'EEEE, MMMM d, yyyy',
};

type DateStyle = keyof typeof DATE_PATTERNS;

const STYLES_WITH_YEAR = {
  short: 'shortWithYear',
  shortWithWeekday: 'shortWithYear',
  longWithWeekday: 'longWithYear',
} as const;

export function formatDate(date: Date, style: DateStyle): string {
  return format(date, DATE_PATTERNS[style]);
}

/** Like `formatDate`, but shows the year, and no weekday, for a date outside the year of `now`. */
export function formatPastDate(
  date: Date,
  style: keyof typeof STYLES_WITH_YEAR,
  now = new Date(),
): string {
  return formatDate(date, isSameYear(date, now) ? style : STYLES_WITH_YEAR[style]);
}
