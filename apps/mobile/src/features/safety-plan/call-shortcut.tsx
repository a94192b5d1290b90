import type { SafetyContact } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { getShortName } from '@/features/account/get-short-name';
import { ContactFallback } from '@/features/crisis/contact-fallback';
import { useContactLink } from '@/features/crisis/use-contact-link';

/** Heads the plan, so that reaching a person needs no scrolling. */
export function CallShortcut({ contact }: { contact: SafetyContact }): ReactElement {
  const { openLink, failedLink } = useContactLink();

  return (
    <>
      <Button
        label={`Call ${getShortName(contact.name)} now`}
        icon="phone"
        onPress={() => openLink({ method: 'call', address: contact.phoneNumber })}
      />
      {failedLink && <ContactFallback link={failedLink} />}
    </>
  );
}
