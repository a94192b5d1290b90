import { describeLocalTime } from './local-time';

it('states an instant in the time zone, with an American date', () => {
  expect(describeLocalTime(new Date('2027-03-13T07:05:00Z'), 'America/Los_Angeles')).toEqual({
    date: 'March 12, 2027',
    weekday: 'Friday',
    time: '23:05',
  });
});
