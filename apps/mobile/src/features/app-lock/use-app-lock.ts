import { useEffect } from 'react';

import { useServices } from '@/lib/services';
import { useUid } from '@/lib/signed-in-user';
import { useAppStateChange } from '@/lib/use-app-state-change';

import {
  allowAutoPrompt,
  loadAppLock,
  lockApp,
  resetAppLock,
  setInactive,
  useAppLockStore,
} from './app-lock-store';

/** Loads the user's setting, locks in the background and hides the app switcher's snapshot. */
export function useAppLock(): void {
  const { deviceAuthenticator, crashReporter } = useServices();
  const uid = useUid();
  const isEnabled = useAppLockStore((state) => state.isEnabled);

  useEffect(() => {
    if (uid !== null) void loadAppLock(uid);
    return resetAppLock;
  }, [uid]);

  useEffect(() => {
    deviceAuthenticator.setAppSwitcherProtection(isEnabled).catch((error: unknown) => {
      crashReporter.reportError('setAppSwitcherProtection', error);
    });
  }, [deviceAuthenticator, crashReporter, isEnabled]);

  useAppStateChange('background', lockApp);
  useAppStateChange('inactive', () => setInactive(true));
  useAppStateChange('active', () => {
    setInactive(false);
    allowAutoPrompt();
  });
}
