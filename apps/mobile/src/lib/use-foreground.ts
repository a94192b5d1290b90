import { useRef } from 'react';
import { AppState } from 'react-native';

import { useAppStateChange } from './use-app-state-change';

/**
 * Calls `listener` when the app returns from the background. iOS also becomes `active` after Face
 * ID, a permission prompt or Control Center, none of which suspends the app.
 */
export function useForeground(listener: () => void): void {
  const wasInBackground = useRef(AppState.currentState === 'background');
  useAppStateChange('background', () => {
    wasInBackground.current = true;
  });
  useAppStateChange('active', () => {
    if (wasInBackground.current) listener();
    wasInBackground.current = false;
  });
}
