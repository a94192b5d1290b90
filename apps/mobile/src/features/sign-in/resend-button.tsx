import { SIGN_IN_CODE_RESEND_SECONDS } from '@tendril/domain/limits';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { showToast } from '@/components/toast';
import { useIsOnline } from '@/lib/connectivity';

import { useRequestCode } from './sign-in-data';
import { useCountdown } from './use-countdown';
import { useSignInAction } from './use-sign-in-action';

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: ResendButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_CODE_RESEND_SECONDS);

  const { isRunning, errorMessage, runAction } = useSignInAction(async () => {
    await requestCode(email);
    restartCountdown();
    onResent();
    showToast('A new code is on its way.');
  });

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" align="center">
        Nothing yet? Check spam, or resend in {remainingSeconds}&nbsp;s.
      </AppText>
    );
  }
  return (
    <>
      <Button
        label="Resend code"
        variant="tinted"
        busy={isRunning}
        disabled={!isOnline}
        onPress={runAction}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}
