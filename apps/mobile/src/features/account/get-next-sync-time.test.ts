import { getNextSyncTimeMs } from './get-next-sync-time';

const LAST_SYNC = { nowMs: 1000, localDate: '1970-01-01', nextMidnightMs: 9000 };

it.each([
  ['midnight without a deadline', [null, undefined], 9000],
  ['the earliest deadline before midnight', [new Date(7000), new Date(4000)], 4000],
  ['midnight before a later deadline', [new Date(20_000)], 9000],
  ['midnight after an applied deadline', [new Date(1000)], 9000],
])('syncs at %s', (_time, deadlines, expected) => {
  expect(getNextSyncTimeMs(LAST_SYNC, deadlines)).toBe(expected);
});
