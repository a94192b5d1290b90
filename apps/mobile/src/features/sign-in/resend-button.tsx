import { SIGN_IN_CODE_RESEND_SECONDS } from '@tendril/domain/limits';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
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

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" align="center">
        Nothing yet? Check spam, or resend in {remainingSeconds} s.
      </AppText>
    );
  }
  return (
    <>
      <Button
        label="Resend code"
        variant="tinted"
        busy={isPending}
        disabled={!isOnline}
        onPress={() => runRequest(resendCode)}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}
