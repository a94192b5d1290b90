import { formatPastDate } from './format-date';

const NOW = new Date(2027, 0, 9);

it.each([
  ['the weekday in the current year', new Date(2027, 0, 1), 'Fri, Jan 1'],
  ['the year in an earlier one', new Date(2026, 11, 31), 'Dec 31, 2026'],
])('shows %s', (_case, date, expected) => {
  expect(formatPastDate(date, 'shortWithWeekday', NOW)).toBe(expected);
});
