import { describeUnlockTime } from './describe-unlock-time';

const NOW = new Date(2027, 2, 1, 10);

it.each([
  ['local midnight', new Date(2027, 2, 2), /^at midnight$/],
  ['later today, after travel west', new Date(2027, 2, 1, 21), /^today at (9|21):00/],
  ['tomorrow, after travel east', new Date(2027, 2, 2, 5, 30), /^tomorrow at 0?5:30/],
  ['in the past', new Date(2027, 2, 1), /^as soon as Tendril connects$/],
])('describes an unlock time that is %s', (_case, nextUnlockAt, expected) => {
  expect(describeUnlockTime({ completedDayCount: 3, nextUnlockAt }, 4, NOW)).toMatch(expected);
});

it('names the preceding day for a later day', () => {
  expect(describeUnlockTime({ completedDayCount: 3, nextUnlockAt: null }, 7, NOW)).toBe(
    'the day after you finish Day 6',
  );
});
