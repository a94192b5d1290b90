import { openSettings } from 'expo-linking';

import { createReminderScheduler } from './reminder-scheduler';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  ...mockCreateFunctions(),
}));

function mockCreateFunctions() {
  return {
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn<undefined, [{ content: { body: string } }]>(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn<undefined, [{ handleNotification: () => Promise<object> }]>(),
  };
}

const notifications =
  jest.requireMock<ReturnType<typeof mockCreateFunctions>>('expo-notifications');

it('schedules a weekly trigger for each weekday under a fixed identifier', async () => {
  await createReminderScheduler().scheduleReminders('08:05');

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => [
      {
        identifier: `reminder-weekday-${weekday}`,
        trigger: { type: 'weekly', channelId: 'reminders', weekday, hour: 8, minute: 5 },
      },
    ]),
  );
});

it('words each weekday differently', async () => {
  await createReminderScheduler().scheduleReminders('20:30');

  const { calls } = notifications.scheduleNotificationAsync.mock;
  expect(new Set(calls.map(([request]) => request.content.body)).size).toBe(7);
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(createReminderScheduler().getPermission()).resolves.toBe(expectedPermission);
});

it('creates the Android channel before it requests permission', async () => {
  notifications.requestPermissionsAsync.mockImplementation(() => ({
    status: notifications.setNotificationChannelAsync.mock.lastCall ? 'granted' : 'denied',
  }));

  await expect(createReminderScheduler().requestPermission()).resolves.toBe('granted');
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Daily reminder',
    importance: 5,
  });
});

it('reports a refused prompt as denied although Android would ask again', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  await expect(createReminderScheduler().requestPermission()).resolves.toBe('denied');
});

it('shows a silent banner in the foreground', async () => {
  createReminderScheduler();

  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
  await expect(handler?.handleNotification()).resolves.toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

it('cancels every scheduled notification', async () => {
  await createReminderScheduler().cancelReminders();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledWith();
});

it('adds and removes a tap listener', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  createReminderScheduler().addTapListener(listener)();

  expect(notifications.addNotificationResponseReceivedListener).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  await createReminderScheduler().openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith();
});
