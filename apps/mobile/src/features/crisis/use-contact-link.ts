import { openURL } from 'expo-linking';
import { useState } from 'react';

import { buildContactUrl, type ContactLink } from './contact-link';

interface ContactLinkOpener {
  openLink: (link: ContactLink) => Promise<void>;
  /** The last link, if it did not open. Render it with `ContactFallback`. */
  failedLink: ContactLink | null;
}

export function useContactLink(): ContactLinkOpener {
  const [failedLink, setFailedLink] = useState<ContactLink | null>(null);

  async function openLink(link: ContactLink): Promise<void> {
    setFailedLink(null);
    try {
      // `canOpenURL` can be false for a scheme that works, so it is never asked.
      await openURL(buildContactUrl(link));
    } catch {
      setFailedLink(link);
    }
  }

  return { openLink, failedLink };
}
