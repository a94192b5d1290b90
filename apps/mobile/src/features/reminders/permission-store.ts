import { create } from 'zustand';

import type { NotificationPermission, ReminderScheduler } from '@/lib/services';

interface PermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
}

export const usePermissionStore = create<PermissionState>(() => ({ permission: null }));

export async function refreshPermission(scheduler: ReminderScheduler): Promise<void> {
  const permission = await scheduler.getPermission();
  // Android reports a first refusal as `undetermined`, because it would prompt once more.
  const wasRefused = usePermissionStore.getState().permission === 'denied';
  if (permission !== 'undetermined' || !wasRefused) usePermissionStore.setState({ permission });
}

export async function requestPermission(
  scheduler: ReminderScheduler,
): Promise<NotificationPermission> {
  const permission = await scheduler.requestPermission();
  usePermissionStore.setState({ permission });
  return permission;
}
