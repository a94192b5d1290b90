import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { CountryPicker } from '@/features/crisis/country-picker';
import { navigateBack } from '@/lib/navigate-back';

export function CountryScreen(): ReactElement {
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader leading="back" title="Country" subtitle="For crisis lines" />}
    >
      <CountryPicker onSelect={navigateBack} />
    </Screen>
  );
}
