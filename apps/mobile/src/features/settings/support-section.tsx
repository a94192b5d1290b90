import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { useCrisisCountry } from '@/features/crisis/use-crisis-country';

export function SupportSection(): ReactElement {
  const { countryName } = useCrisisCountry();
  return (
    <>
      <SectionLabel>Here when you need it</SectionLabel>
      <ListGroup>
        <ListRow icon="wind" label="Exercises" onPress={() => router.navigate('/exercises')} />
        <ListRow icon="book" label="Journal" onPress={() => router.navigate('/journal')} />
        <ListRow
          icon="shield"
          label="Safety plan"
          onPress={() => router.navigate('/safety-plan')}
        />
        <ListRow
          icon="globe"
          label="Country"
          description="For crisis lines"
          value={countryName ?? 'Choose'}
          onPress={() => router.navigate('/settings/country')}
        />
      </ListGroup>
    </>
  );
}
