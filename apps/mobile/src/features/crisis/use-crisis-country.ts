import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { CRISIS_REGIONS } from '@/data/crisis-regions';
import { getDeviceCountry, getDeviceTimeZone } from '@/lib/device-region';
import { preferenceStorage } from '@/lib/preference-storage';
import { useAppStateChange } from '@/lib/use-app-state-change';

interface CountryInZone {
  countryCode: string | null;
  timeZone: string;
}

interface CrisisCountry {
  /** Null when the phone gives no country that the directory knows. */
  countryCode: string | null;
  countryName: string | null;
  selectCountry: (countryCode: string) => void;
}

/** Belongs to the device, not to an account, so it works signed out and offline. */
const useCountryChoice = create<{ choice: CountryInZone | null }>()(
  persist((): { choice: CountryInZone | null } => ({ choice: null }), {
    name: 'tendril:crisis-country',
    storage: createJSONStorage(() => preferenceStorage),
  }),
);

function selectCountry(countryCode: string): void {
  useCountryChoice.setState({ choice: { countryCode, timeZone: getDeviceTimeZone() } });
}

function readDeviceLocation(): CountryInZone {
  return { countryCode: getDeviceCountry(), timeZone: getDeviceTimeZone() };
}

/** The country whose numbers are shown. A manual choice holds only in the zone where it was made. */
export function useCrisisCountry(): CrisisCountry {
  const choice = useCountryChoice((state) => state.choice);
  const [deviceLocation, setDeviceLocation] = useState(readDeviceLocation);
  useAppStateChange('active', () => {
    setDeviceLocation(readDeviceLocation());
  });

  const { countryCode } = choice?.timeZone === deviceLocation.timeZone ? choice : deviceLocation;
  const region = CRISIS_REGIONS[countryCode ?? ''];
  return {
    countryCode: region ? countryCode : null,
    countryName: region?.name ?? null,
    selectCountry,
  };
}
