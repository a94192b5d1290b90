import fc from 'fast-check';

import { getLocalDate, getNextMidnight, isKnownTimeZone } from './time';

describe('getNextMidnight', () => {
  it.each([
    ['in the morning', 'Europe/Berlin', '2027-01-09T10:00+01:00', '2027-01-10T00:00+01:00'],
    ['at midnight', 'Europe/Berlin', '2027-01-09T00:00+01:00', '2027-01-10T00:00+01:00'],
    ['1 ms before midnight', 'UTC', '2027-12-31T23:59:59.999Z', '2028-01-01T00:00Z'],
    ['on a 23-hour day', 'America/New_York', '2027-03-14T00:30-05:00', '2027-03-15T00:00-04:00'],
    ['on a 25-hour day', 'America/New_York', '2027-11-07T00:30-04:00', '2027-11-08T00:00-05:00'],
    ['at a 30-minute offset', 'Asia/Kolkata', '2027-01-09T23:45+05:30', '2027-01-10T00:00+05:30'],
    ['at a 45-minute offset', 'Asia/Kathmandu', '2027-01-09T00:10+05:45', '2027-01-10T00:00+05:45'],
    [
      'at a negative offset',
      'America/St_Johns',
      '2027-01-09T22:00-03:30',
      '2027-01-10T00:00-03:30',
    ],
    ['when it is skipped', 'America/Havana', '2024-03-09T12:00-05:00', '2024-03-10T01:00-04:00'],
    ['when it is repeated', 'America/Havana', '2024-11-02T12:00-04:00', '2024-11-03T00:00-04:00'],
    ['when 23:00 repeats', 'America/Santiago', '2024-04-06T23:30-03:00', '2024-04-07T00:00-04:00'],
    ['before a skipped date', 'Pacific/Apia', '2011-12-29T12:00-10:00', '2011-12-31T00:00+14:00'],
  ])('finds midnight %s (%s)', (_case, timeZone, now, expected) => {
    expect(getNextMidnight(new Date(now), timeZone)).toEqual(new Date(expected));
  });

  it('returns the instant at which the date changes, in every time zone', () => {
    const instants = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

    fc.assert(
      fc.property(instants, timeZones, (now, timeZone) => {
        const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone });
        const midnightMs = getNextMidnight(now, timeZone).getTime();

        expect(dateFormat.format(midnightMs - 1)).toBe(dateFormat.format(now));
        expect(dateFormat.format(midnightMs)).not.toBe(dateFormat.format(now));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('rejects an unknown time zone', () => {
    expect(() => getNextMidnight(new Date(0), 'Mars/Olympus')).toThrow(RangeError);
  });
});

describe('getLocalDate', () => {
  it.each([
    ['Pacific/Pago_Pago', '2027-01-08'],
    ['UTC', '2027-01-09'],
    ['Pacific/Kiritimati', '2027-01-10'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getLocalDate(new Date('2027-01-09T10:30Z'), timeZone)).toBe(expected);
  });
});

describe('isKnownTimeZone', () => {
  it.each([
    ['Asia/Kolkata', true],
    ['Asia/Calcutta', true],
    ['Mars/Olympus', false],
    ['', false],
  ])('maps "%s" to %s', (timeZone, expected) => {
    expect(isKnownTimeZone(timeZone)).toBe(expected);
  });
});
