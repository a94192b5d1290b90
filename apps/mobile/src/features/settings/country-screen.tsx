import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { CountryPicker } from '@/features/crisis/country-picker';
import { useIsOnline } from '@/lib/connectivity';
import { navigateBack } from '@/lib/navigate-back';

import { useSavePreferences } from './settings-data';

export function CountryScreen(): ReactElement {
  const savePreferences = useSavePreferences();
  const isOnline = useIsOnline();

  // The picker stores the choice on the phone, which is all that the Crisis sheet reads.
  function saveCountry(country: string): void {
    if (isOnline) void savePreferences({ country });
    navigateBack();
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader leading="back" title="Country" subtitle="For crisis lines" />}
    >
      <CountryPicker onSelect={saveCountry} />
    </Screen>
  );
}
