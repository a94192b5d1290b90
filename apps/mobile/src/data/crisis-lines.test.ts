import { getAllCountries } from 'countries-and-timezones';

import { CRISIS_LINES } from './crisis-lines';
import { CRISIS_REGIONS } from './crisis-regions';

const lines = Object.values(CRISIS_LINES).flat();

describe('the crisis directory', () => {
  it('has a region for every country of a time zone or a line', () => {
    const codes = [...Object.keys(getAllCountries()), ...Object.keys(CRISIS_LINES)];

    expect(codes.filter((code) => !(code in CRISIS_REGIONS))).toEqual([]);
  });

  it('has only emergency numbers that can be dialed', () => {
    const numbers = Object.values(CRISIS_REGIONS).flatMap((region) => region.emergencyNumber ?? []);

    expect(numbers.filter((number) => !/^\d{2,5}$/.test(number))).toEqual([]);
  });

  it('gives every line a number to call or text', () => {
    expect(lines.filter((line) => !/\d{2}/.test(line.phoneNumber ?? line.smsNumber ?? ''))).toEqual(
      [],
    );
  });

  it('links only to HTTPS pages', () => {
    expect(lines.filter(({ chatUrl }) => chatUrl && !chatUrl.startsWith('https://'))).toEqual([]);
  });
});
