import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

const useConnectivity = create(() => ({ isOnline: true }));

/** Starts following the device's connection. Returns a function that stops it. */
export function watchConnectivity(): () => void {
  // By default NetInfo polls a Google address. The app needs only the device's own state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    useConnectivity.setState({ isOnline: isConnected !== false });
  });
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
