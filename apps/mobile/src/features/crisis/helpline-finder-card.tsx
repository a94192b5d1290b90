import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useIsLargeTextLayout } from '@/constants/theme';

import { ContactFallback } from './contact-fallback';
import { MAX_LEADING_FONT_SCALE } from './sheet-layout';
import { useContactLink } from './use-contact-link';

const HELPLINE_FINDER_URL = 'https://findahelpline.com';

export function HelplineFinderCard({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const { openLink, failedLink } = useContactLink();
  const isLargeText = useIsLargeTextLayout();
  const details = (
    <AppText selectable variant="caption">
      findahelpline.com lists free, confidential services by country.
    </AppText>
  );

  return (
    <Card>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_LEADING_FONT_SCALE}>
        Someone to talk to near you
      </AppText>
      {!isLargeText && details}
      <Button
        role="link"
        label="Find a helpline"
        icon={isLargeText ? undefined : 'externalLink'}
        size={isLargeText ? 'small' : 'medium'}
        variant={isPrimary ? 'primary' : 'tinted'}
        onPress={() => openLink({ method: 'web', address: HELPLINE_FINDER_URL })}
      />
      {isLargeText && details}
      {failedLink && <ContactFallback link={failedLink} />}
    </Card>
  );
}
