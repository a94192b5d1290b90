import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSyncAccount } from '@/features/account/account-sync-data';
import { useServices } from '@/lib/services';

import type { DevCommand, DevStatus } from '../../dev-commands';

interface DevCommands {
  status: DevStatus | null;
  errorMessage: string | null;
  /** Resolves to whether the command succeeded. */
  runCommand: (command: DevCommand) => Promise<boolean>;
}

export function useDevCommands(): DevCommands {
  const { auth, functions } = useServices().firebase;
  const syncAccount = useSyncAccount();
  const [status, setStatus] = useState<DevStatus | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendCommand(command: DevCommand): Promise<DevStatus> {
    const { data } = await httpsCallable<DevCommand, DevStatus>(
      functions,
      'runDevCommand',
    )(command);
    if (data.customToken) await signInWithCustomToken(auth, data.customToken);
    if (command.name === 'advanceDay' && auth.currentUser) await syncAccount();
    return data;
  }

  function runCommand(command: DevCommand): Promise<boolean> {
    return sendCommand(command).then(
      (newStatus) => {
        setStatus(newStatus);
        setErrorMessage(null);
        return true;
      },
      (error: unknown) => {
        setErrorMessage(`${command.name} failed. ${String(error)}`);
        return false;
      },
    );
  }

  const loadStatus = useEffectEvent(() => runCommand({ name: 'getStatus' }));
  useEffect(() => {
    void loadStatus();
  }, []);

  return { status, errorMessage, runCommand };
}
