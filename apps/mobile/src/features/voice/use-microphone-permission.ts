import {
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  type PermissionResponse,
} from 'expo-audio';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useAppStateChange } from '@/lib/use-app-state-change';

const usePermissionState = create(() => ({ isAvailable: false }));

function storePermission({ status }: PermissionResponse): void {
  usePermissionState.setState({ isAvailable: status !== PermissionStatus.DENIED });
}

function refreshPermission(): void {
  void getRecordingPermissionsAsync().then(storePermission);
}

export async function requestMicrophonePermission(): Promise<boolean> {
  // On Android a request can pause the activity even when it is granted, which locks the app.
  if ((await getRecordingPermissionsAsync()).granted) return true;
  const permission = await requestRecordingPermissionsAsync();
  storePermission(permission);
  return permission.granted;
}

/** False until the permission is read, and while it is denied. */
export function useIsMicrophoneAvailable(): boolean {
  useEffect(refreshPermission, []);
  useAppStateChange('active', refreshPermission);
  return usePermissionState((state) => state.isAvailable);
}
