import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. It is not called at mount. */
export function useAppStateChange(expectedState: AppStateStatus, listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) callListener();
    });
    return () => {
      subscription.remove();
    };
  }, [expectedState]);
}
