import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { showFailureToast } from '@/components/failure-toast';
import { useSetAiConsent } from '@/features/account/profile-data';

export function ConsentButton(): ReactElement {
  const setAiConsent = useSetAiConsent();

  function giveConsent(): Promise<void> {
    return setAiConsent(true).catch(showFailureToast);
  }

  return <Button label="I’m 18 or older, and I agree" onPress={giveConsent} />;
}
