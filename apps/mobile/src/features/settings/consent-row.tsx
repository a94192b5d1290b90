import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { SwitchRow } from '@/components/switch-row';
import { useSetAiConsent } from '@/features/account/profile-data';
import { ConsentSheet } from '@/features/conversation/consent/consent-sheet';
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
      <ConsentSheet visible={isReviewing} onClose={() => setIsReviewing(false)} />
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
