import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/switch-row';
import { showToast } from '@/components/toast';
import { useServices } from '@/lib/services';

import { setAppLockEnabled, useAppLockStore } from './app-lock-store';

export function AppLockRow(): ReactElement {
  const { deviceAuthenticator, crashReporter } = useServices();
  const isEnabled = useAppLockStore((state) => state.isEnabled);

  async function changeSetting(shouldEnable: boolean): Promise<void> {
    const outcome = await setAppLockEnabled(deviceAuthenticator, shouldEnable).catch(
      (error: unknown) => {
        crashReporter.reportError('setAppLockEnabled', error);
        showToast('We couldn’t change the app lock. Try again.');
      },
    );
    if (shouldEnable && outcome === 'unavailable') {
      showToast('Set a passcode on your phone first. The app lock uses it.');
    }
  }

  return <SwitchRow icon="lock" label="App lock" value={isEnabled} onValueChange={changeSetting} />;
}
