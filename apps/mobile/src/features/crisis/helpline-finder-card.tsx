import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';

import { ContactFallback } from './contact-fallback';
import { useContactLink } from './use-contact-link';

const HELPLINE_FINDER_URL = 'https://findahelpline.com';

export function HelplineFinderCard({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const { openLink, failedLink } = useContactLink();

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">Someone to talk to near you</AppText>
        <AppText selectable variant="caption">
          findahelpline.com lists free, confidential services by country.
        </AppText>
      </View>
      <Button
        role="link"
        label="Find a helpline"
        icon="externalLink"
        variant={isPrimary ? 'primary' : 'tinted'}
        onPress={() => openLink({ method: 'web', address: HELPLINE_FINDER_URL })}
      />
      {failedLink && <ContactFallback link={failedLink} />}
    </Card>
  );
}
