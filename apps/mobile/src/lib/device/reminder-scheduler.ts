import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { NotificationPermission, ReminderScheduler } from '../services';

const CHANNEL_ID = 'reminders';

// Sunday first. These appear on the lock screen, so none holds anything personal.
const REMINDER_TEXTS = [
  'A slow moment is here if you’d like one.',
  'New week. One small thing is plenty.',
  'A few quiet minutes, whenever you’re ready.',
  'Halfway through the week. How about a breath?',
  'No rush. Pip is here when you have a moment.',
  'Time to set the week down for a bit?',
  'A little space for you, if today has room.',
];

function getPermissionState({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` with `canAskAgain` before its first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel();
  const permission = getPermissionState(await Notifications.requestPermissionsAsync());
  return permission === 'granted' ? 'granted' : 'denied';
}

async function scheduleReminders(reminderTime: string): Promise<void> {
  await createChannel();
  await Promise.all(
    REMINDER_TEXTS.map((body, index) =>
      Notifications.scheduleNotificationAsync({
        // A request replaces the pending one that has the same identifier.
        identifier: `reminder-weekday-${index + 1}`,
        content: { title: 'Tendril', body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          weekday: index + 1,
          hour: Number(reminderTime.slice(0, 2)),
          minute: Number(reminderTime.slice(3)),
        },
      }),
    ),
  );
}

export function createReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission,
    scheduleReminders,
    cancelReminders: Notifications.cancelAllScheduledNotificationsAsync,
    // A tap that launches the app needs no listener, because the app starts on Home.
    addTapListener: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => {
        subscription.remove();
      };
    },
    openSystemSettings: openSettings,
  };
}
