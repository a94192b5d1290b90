import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { Icon } from '@/components/icon';
import { GoogleLogo } from '@/components/illustrations/google-logo';
import { useIsOnline } from '@/lib/connectivity';
import type { IdentityProviderId } from '@/lib/services';

import { useSignInWithProvider } from './sign-in-data';
import { useSignInAction } from './use-sign-in-action';

const PROVIDERS: Record<IdentityProviderId, { label: string; icon: ReactElement }> = {
  apple: { label: 'Continue with Apple', icon: <Icon name="apple" color="text" /> },
  google: { label: 'Continue with Google', icon: <GoogleLogo /> },
};

export function ProviderButton({ providerId }: { providerId: IdentityProviderId }): ReactElement {
  const isOnline = useIsOnline();
  const signInWithProvider = useSignInWithProvider();
  const { isRunning, errorMessage, runAction } = useSignInAction(signInWithProvider);

  return (
    <>
      <Button
        {...PROVIDERS[providerId]}
        variant="neutral"
        busy={isRunning}
        disabled={!isOnline}
        onPress={() => runAction(providerId)}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}
