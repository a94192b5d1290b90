import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import { navigateHome } from '@/lib/navigate-home';
import type { NotificationPermission } from '@/lib/services';

import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { returnFromBackground } from '../../../../../test/support/device/return-from-background';
import { renderWithServices } from '../../../../../test/support/render-with-services';
import { usePermissionStore } from './permission-store';
import { ReminderInvitation } from './reminder-invitation';
import { ReminderSection } from './reminder-section';
import { ReminderTimeScreen } from './reminder-time-screen';
import { useReminderSync } from './use-reminder-sync';

const mockProfileStore = create<{ reminderTime: string | null }>(() => ({ reminderTime: null }));
jest.mock('@/features/account/profile-data', () => ({
  useProfile: () => ({ data: mockProfileStore() }),
  useUpdatePreferences: () => (changes: object) => {
    mockProfileStore.setState(changes);
    return Promise.resolve();
  },
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/lib/navigate-back');
jest.mock('@/lib/navigate-home');

const SETTINGS_BUTTON = { name: 'Enable in system settings' };

function ReminderSync() {
  useReminderSync();
  return null;
}

async function renderReminders(
  element: ReactElement,
  reminderTime: string | null,
  permission: NotificationPermission = 'granted',
) {
  mockProfileStore.setState({ reminderTime });
  usePermissionStore.setState({ permission: null });
  const services = createFakeDeviceServices();
  services.reminderScheduler.getPermission.mockResolvedValue(permission);
  renderWithServices(
    <>
      <ReminderSync />
      {element}
    </>,
    services,
  );
  await waitFor(() => expect(usePermissionStore.getState().permission).toBe(permission));
  return services.reminderScheduler;
}

describe('in Settings', () => {
  it('does not ask for permission by itself', async () => {
    const scheduler = await renderReminders(<ReminderSection />, '08:00', 'undetermined');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the default time once permission is given', async () => {
    const scheduler = await renderReminders(<ReminderSection />, null, 'undetermined');

    await userEvent.press(screen.getByRole('switch'));

    expect(await screen.findByText('8:30 pm')).toBeOnTheScreen();
    expect(scheduler.scheduleReminders.mock.calls).toEqual([['20:30']]);
  });

  it('cancels the reminders when switched off', async () => {
    const scheduler = await renderReminders(<ReminderSection />, '08:00');

    await userEvent.press(screen.getByRole('switch'));

    expect(scheduler.cancelReminders).toHaveBeenCalledTimes(1);
  });

  it('stays off and leads to the system settings after a refusal', async () => {
    const scheduler = await renderReminders(<ReminderSection />, null, 'undetermined');
    scheduler.requestPermission.mockResolvedValue('denied');

    await userEvent.press(screen.getByRole('switch'));
    await userEvent.press(await screen.findByRole('button', SETTINGS_BUTTON));

    expect(mockProfileStore.getState().reminderTime).toBeNull();
    expect(scheduler.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('reschedules when another time is saved', async () => {
    const scheduler = await renderReminders(<ReminderTimeScreen />, '20:30');

    await userEvent.press(screen.getByRole('radio', { name: /Lunchtime/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Save time' }));

    expect(scheduler.scheduleReminders).toHaveBeenLastCalledWith('12:30');
  });
});

describe('on returning to the foreground', () => {
  it('reschedules', async () => {
    const scheduler = await renderReminders(<ReminderSection />, '08:00');

    returnFromBackground();

    await waitFor(() => expect(scheduler.scheduleReminders).toHaveBeenCalledTimes(2));
  });

  it('notices a permission that was given in the system settings', async () => {
    const scheduler = await renderReminders(<ReminderSection />, '08:00', 'denied');
    scheduler.getPermission.mockResolvedValue('granted');

    returnFromBackground();

    await waitFor(() => expect(scheduler.scheduleReminders).toHaveBeenCalledWith('08:00'));
    expect(screen.queryByRole('button', SETTINGS_BUTTON)).toBeNull();
  });

  it('keeps the hint when Android reports a refusal as undetermined', async () => {
    const scheduler = await renderReminders(<ReminderSection />, null, 'denied');
    scheduler.getPermission.mockResolvedValue('undetermined');

    returnFromBackground();

    await waitFor(() => expect(scheduler.getPermission).toHaveBeenCalledTimes(2));
    expect(screen.getByRole('button', SETTINGS_BUTTON)).toBeOnTheScreen();
  });
});

it('opens Home when a reminder is tapped', async () => {
  const scheduler = await renderReminders(<ReminderSection />, '08:00');

  scheduler.addTapListener.mock.lastCall?.[0]();

  expect(navigateHome).toHaveBeenCalledTimes(1);
});

describe('after a completed day', () => {
  it('turns the reminder on from the invitation', async () => {
    const scheduler = await renderReminders(<ReminderInvitation />, null, 'undetermined');

    await userEvent.press(screen.getByRole('switch'));

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
    expect(scheduler.scheduleReminders).toHaveBeenCalledWith('20:30');
  });

  it.each([
    ['has a reminder', '08:00', 'granted'],
    ['refused permission', null, 'denied'],
  ] as const)('does not invite a user who %s', async (_description, reminderTime, permission) => {
    await renderReminders(<ReminderInvitation />, reminderTime, permission);

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
