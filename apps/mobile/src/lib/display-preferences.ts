import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { preferenceStorage } from './preference-storage';

interface DisplayPreferences {
  appearance: 'system' | 'light' | 'dark';
  textSize: 'standard' | 'large' | 'largest';
  isHighContrast: boolean;
}

export const DEFAULT_DISPLAY_PREFERENCES: DisplayPreferences = {
  appearance: 'system',
  textSize: 'standard',
  isHighContrast: false,
};

/** Belongs to the device, not to an account, so it also applies after sign-out. */
export const useDisplayPreferences = create<DisplayPreferences>()(
  persist(() => DEFAULT_DISPLAY_PREFERENCES, {
    name: 'tendril:display-preferences',
    storage: createJSONStorage(() => preferenceStorage),
  }),
);

export function updateDisplayPreferences(changes: Partial<DisplayPreferences>): void {
  useDisplayPreferences.setState(changes);
}
