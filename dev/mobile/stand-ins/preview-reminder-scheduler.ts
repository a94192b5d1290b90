import type { NotificationPermission, ReminderScheduler } from '@/lib/services';

const PERMISSION_KEY = 'preview:notification-permission';

function getPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function requestPermission(): NotificationPermission {
  localStorage.setItem(PERMISSION_KEY, window.confirm('Allow reminders?') ? 'granted' : 'denied');
  return getPermission();
}

/** The browser's confirmation dialog replaces the permission prompt. Nothing is scheduled. */
export function createPreviewReminderScheduler(): ReminderScheduler {
  return {
    getPermission: () => Promise.resolve(getPermission()),
    requestPermission: () => Promise.resolve(requestPermission()),
    scheduleReminders: () => Promise.resolve(),
    cancelReminders: () => Promise.resolve(),
    addTapListener: () => () => undefined,
    openSystemSettings: () => Promise.resolve(),
  };
}
