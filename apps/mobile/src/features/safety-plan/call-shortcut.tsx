import type { SafetyContact } from '@tendril/domain/records';
import { truncateText } from '@tendril/domain/text';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ContactFallback } from '@/features/crisis/contact-fallback';
import { useContactLink } from '@/features/crisis/use-contact-link';

const MAX_LABEL_NAME_LENGTH = 20;

/** Ends after a whole word, unless the first word is already too long. */
function shortenName(name: string): string {
  if (name.length <= MAX_LABEL_NAME_LENGTH) return name;
  return `${truncateText(name, MAX_LABEL_NAME_LENGTH).replace(/ \S*$/, '')}…`;
}

/** Heads the plan, so that reaching a person needs no scrolling. */
export function CallShortcut({ contact }: { contact: SafetyContact }): ReactElement {
  const { openLink, failedLink } = useContactLink();

  return (
    <>
      <Button
        label={`Call ${shortenName(contact.name)} now`}
        icon="phone"
        onPress={() => openLink({ method: 'call', address: contact.phoneNumber })}
      />
      {failedLink && <ContactFallback link={failedLink} />}
    </>
  );
}
