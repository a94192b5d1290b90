import { getTimezone } from 'countries-and-timezones';
import { getCalendars, getLocales } from 'expo-localization';

/** An IANA time zone name. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/**
 * The ISO 3166-1 alpha-2 code of where the phone is. The time zone follows a traveler and the
 * region setting does not, so the region only settles a shared or unknown zone.
 */
export function getDeviceCountry(): string | null {
  const zoneCountries: string[] = getTimezone(getDeviceTimeZone())?.countries ?? [];
  const { regionCode } = getLocales()[0];
  return zoneCountries.find((code) => code === regionCode) ?? zoneCountries[0] ?? regionCode;
}
