import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/lib/use-announcement';

import type { ContactLink } from './contact-link';

// iOS also reports a cancelled call as a failure, so the wording blames nothing.
function describeFallback({ method, address, smsKeyword }: ContactLink): string {
  switch (method) {
    case 'call':
      return `The call didn’t start. You can dial ${address} from any phone.`;
    case 'sms':
      return `Messages didn’t open. You can send ${smsKeyword ?? 'a text'} to ${address} from any phone.`;
    case 'web':
      return `The page didn’t open. You can go to ${address} in any browser.`;
  }
}

export function ContactFallback({ link }: { link: ContactLink }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const message = describeFallback(link);
  const copyLabel = link.method === 'web' ? 'Copy link' : 'Copy number';
  useAnnouncement(isCopied ? 'Copied' : message);

  return (
    <Notice message={message}>
      <Button
        label={isCopied ? 'Copied' : copyLabel}
        icon={isCopied ? 'check' : 'copy'}
        variant="tinted"
        size="small"
        onPress={async () => {
          setIsCopied(await setStringAsync(link.address));
        }}
      />
    </Notice>
  );
}
