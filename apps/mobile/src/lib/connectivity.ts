import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useConnectivity = create(() => ({ isOnline: true }));

/** Starts following the device's connection. Returns a function that stops it. */
export function watchConnectivity(): () => void {
  // By default NetInfo polls a Google address. The app needs only the device's own state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeListener = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivity.setState({ isOnline: isConnected !== false });
  });
  // iOS reports no change that happened in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    removeListener();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isOnline);
}

/** Returns a function that removes the listener. */
export function addReconnectListener(listener: () => void): () => void {
  return useConnectivity.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}
