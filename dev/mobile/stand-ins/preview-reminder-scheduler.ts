import type { ReminderScheduler } from '@/lib/services';

/** A browser cannot schedule notifications, so this grants permission and schedules nothing. */
export function createPreviewReminderScheduler(): ReminderScheduler {
  return {
    getPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    scheduleReminders: () => Promise.resolve(),
    cancelReminders: () => Promise.resolve(),
    addTapListener: () => () => undefined,
    openSystemSettings: () => Promise.resolve(),
  };
}
