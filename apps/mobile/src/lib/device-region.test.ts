import { setDeviceRegion } from '../../../../test/support/device/set-device-region';
import { getDeviceCountry } from './device-region';

describe('getDeviceCountry', () => {
  it.each([
    ['follows a traveler’s time zone', 'Asia/Tokyo', 'US', 'JP'],
    ['settles a shared zone by the region', 'Europe/Zurich', 'LI', 'LI'],
    ['takes a shared zone’s main country for a visitor', 'Europe/Berlin', 'US', 'DE'],
    ['knows a zone’s older name', 'Asia/Calcutta', 'GB', 'IN'],
    ['uses the region for a zone without a country', 'UTC', 'FR', 'FR'],
    ['uses the region for an unknown zone', 'Mars/Olympus', 'FR', 'FR'],
    ['returns null without either', null, null, null],
  ])('%s', (_behavior, timeZone, regionCode, expected) => {
    setDeviceRegion(timeZone, regionCode);

    expect(getDeviceCountry()).toBe(expected);
  });
});
