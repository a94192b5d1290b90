import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Overlay } from '@/components/overlay';
import { SwitchRow } from '@/components/switch-row';
import { useSetAiConsent } from '@/features/account/profile-data';
import { ConsentButton } from '@/features/conversation/consent/consent-button';
import { ConsentDetails } from '@/features/conversation/consent/consent-details';
import { useHasConsent } from '@/features/conversation/consent/use-has-consent';
import { useIsOnline } from '@/lib/connectivity';
import { useConfirmation } from '@/lib/use-confirmation';

export function ConsentRow(): ReactElement {
  const hasConsent = useHasConsent();
  const isOnline = useIsOnline();
  const setAiConsent = useSetAiConsent();
  const withdrawal = useConfirmation(() => setAiConsent(false));
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && hasConsent) setIsReviewing(false);

  function closeReview(): void {
    setIsReviewing(false);
  }

  return (
    <>
      <SwitchRow
        icon="sparkles"
        label="AI consent"
        description="Pip needs it to reply"
        value={hasConsent}
        disabled={!isOnline}
        onValueChange={hasConsent ? withdrawal.openDialog : setIsReviewing}
      />
      <Overlay visible={isReviewing} title="Turn Pip back on?" onClose={closeReview}>
        <ConsentDetails />
        <ConsentButton />
        <Button label="Not now" variant="plain" onPress={closeReview} />
      </Overlay>
      <ConfirmDialog
        {...withdrawal.dialogProps}
        destructive
        title="Withdraw AI consent?"
        message="Nothing more goes to our AI provider, so chat and sessions pause until you turn this back on. Exercises, your journal and crisis help keep working."
        confirmLabel="Withdraw consent"
      />
    </>
  );
}
