import { showFailureToast } from '@/components/failure-toast';
import { useProfile, useUpdatePreferences } from '@/features/account/profile-data';
import { useServices } from '@/lib/services';

import { requestPermission, usePermissionStore } from './permission-store';
import { DEFAULT_REMINDER_TIME } from './reminder-time';

interface Reminder {
  /** False without this phone's permission, also when another phone has set a time. */
  isEnabled: boolean;
  isDenied: boolean;
  reminderTime: string;
  /** Requests permission when needed. A failure is shown as a toast. */
  setEnabled: (shouldEnable: boolean) => Promise<void>;
}

export function useReminder(): Reminder {
  const { reminderScheduler } = useServices();
  const storedTime = useProfile().data?.reminderTime ?? null;
  const updatePreferences = useUpdatePreferences();
  const permission = usePermissionStore((state) => state.permission);
  const reminderTime = storedTime ?? DEFAULT_REMINDER_TIME;

  async function updateReminder(shouldEnable: boolean): Promise<void> {
    const needsPermission = shouldEnable && permission !== 'granted';
    if (needsPermission && (await requestPermission(reminderScheduler)) !== 'granted') return;
    await updatePreferences({ reminderTime: shouldEnable ? reminderTime : null });
  }

  return {
    isEnabled: storedTime !== null && permission === 'granted',
    isDenied: permission === 'denied',
    reminderTime,
    setEnabled: (shouldEnable) => updateReminder(shouldEnable).catch(showFailureToast),
  };
}
