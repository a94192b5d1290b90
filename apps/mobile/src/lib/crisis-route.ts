import type { CrisisCategory } from '@tendril/domain/records';
import { router, type Href } from 'expo-router';
import { create } from 'zustand';

interface CrisisRouteParams {
  category?: CrisisCategory;
  origin?: 'conversation';
}

// A link can open a second sheet above a screen that the first one opened.
const useSheetCount = create<number>(() => 0);

function isCrisisRouteOpen(): boolean {
  return useSheetCount.getState() > 0;
}

/** The Crisis sheet calls this when it mounts. Returns the function to call when it unmounts. */
export function registerCrisisRoute(): () => void {
  useSheetCount.setState((count) => count + 1);
  return () => {
    useSheetCount.setState((count) => count - 1);
  };
}

/** Also true while a screen that the sheet opened covers it. */
export function useIsCrisisRouteOpen(): boolean {
  return useSheetCount((count) => count > 0);
}

/** Opens the Crisis sheet, or returns to the one that is open under the current screen. */
export function navigateToCrisisRoute(params: CrisisRouteParams = {}): void {
  const href = { pathname: '/crisis', params: { ...params } } as const;
  if (isCrisisRouteOpen()) router.dismissTo(href);
  else router.navigate(href);
}

/** For a navigation that follows a wait, during which the Crisis sheet may have opened. */
export function navigateUnlessCrisisOpen(href: Href): void {
  if (!isCrisisRouteOpen()) router.navigate(href);
}
