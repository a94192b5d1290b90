import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';
import { useSetAiConsent } from '@/features/account/profile-data';
import { getFailureMessage } from '@/lib/failure-messages';

export function ConsentButton(): ReactElement {
  const setAiConsent = useSetAiConsent();

  function giveConsent(): Promise<void> {
    return setAiConsent(true).catch((error: unknown) => {
      showToast(getFailureMessage(error));
    });
  }

  return <Button label="I’m 18 or older, and I agree" onPress={giveConsent} />;
}
