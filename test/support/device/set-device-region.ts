import { getCalendars, getLocales } from 'expo-localization';

/** The values last until the next call, also across tests. */
export function setDeviceRegion(timeZone: string | null, regionCode: string | null): void {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);
  jest.mocked(getLocales).mockReturnValue([{ ...getLocales()[0], regionCode }]);
}
