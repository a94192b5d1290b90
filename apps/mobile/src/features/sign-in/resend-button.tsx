import { SIGN_IN_CODE_RESEND_SECONDS } from '@tendril/domain/limits';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { showToast } from '@/components/toast';
import { useIsOnline } from '@/lib/connectivity';

import { useRequestCode } from './sign-in-data';
import { useCountdown } from './use-countdown';
import { useSignInRequest } from './use-sign-in-request';

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: ResendButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const { isPending, errorMessage, runRequest } = useSignInRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_CODE_RESEND_SECONDS);

  async function resendCode(): Promise<void> {
    await requestCode(email);
    restartCountdown();
    onResent();
    showToast('A new code is on its way.');
  }

  return (
    <>
      <Button
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        variant="plain"
        busy={isPending}
        disabled={remainingSeconds > 0 || !isOnline}
        onPress={() => runRequest(resendCode)}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}
