import { useEffect, useState } from 'react';

import { useProfile } from '@/features/account/profile-data';
import { navigateHome } from '@/lib/navigate-home';
import { useServices } from '@/lib/services';
import { useForeground } from '@/lib/use-foreground';

import { refreshPermission, usePermissionStore } from './permission-store';

/** Keeps the scheduled reminders equal to the profile's `reminderTime`. Mount it once. */
export function useReminderSync(): void {
  const { reminderScheduler, crashReporter } = useServices();
  const reminderTime = useProfile().data?.reminderTime;
  const isGranted = usePermissionStore((state) => state.permission === 'granted');

  // In the background the permission can change, and Android's alarms ignore a new time zone.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForeground(() => {
    setForegroundCount((count) => count + 1);
  });

  useEffect(() => {
    refreshPermission(reminderScheduler).catch((error: unknown) => {
      crashReporter.reportError('refreshPermission', error);
    });
  }, [reminderScheduler, crashReporter, foregroundCount]);

  useEffect(() => {
    const syncReminders = async (): Promise<void> => {
      if (reminderTime === null) await reminderScheduler.cancelReminders();
      else if (reminderTime && isGranted) await reminderScheduler.scheduleReminders(reminderTime);
    };
    syncReminders().catch((error: unknown) => {
      crashReporter.reportError('syncReminders', error);
    });
  }, [reminderScheduler, crashReporter, reminderTime, isGranted, foregroundCount]);

  useEffect(() => reminderScheduler.addTapListener(navigateHome), [reminderScheduler]);
}
