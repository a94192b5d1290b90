import type { CrisisCategory } from '@tendril/domain/records';
import { router, type Href } from 'expo-router';
import { create } from 'zustand';

interface CrisisRouteParams {
  category?: CrisisCategory;
  origin?: 'conversation';
}

const useCrisisRoute = create(() => ({ isOpen: false }));

/** The Crisis sheet calls this when it mounts. Returns the function to call when it unmounts. */
export function registerCrisisRoute(): () => void {
  useCrisisRoute.setState({ isOpen: true });
  return () => {
    useCrisisRoute.setState({ isOpen: false });
  };
}

/** Also true while a screen that the sheet opened covers it. */
export function useIsCrisisRouteOpen(): boolean {
  return useCrisisRoute((state) => state.isOpen);
}

/** Opens the Crisis sheet, or returns to the one that is open under the current screen. */
export function navigateToCrisisRoute(params: CrisisRouteParams = {}): void {
  const href = { pathname: '/crisis', params: { ...params } } as const;
  if (useCrisisRoute.getState().isOpen) router.dismissTo(href);
  else router.navigate(href);
}

/** For a navigation that follows a wait, during which the Crisis sheet may have opened. */
export function navigateUnlessCrisisOpen(href: Href): void {
  if (!useCrisisRoute.getState().isOpen) router.navigate(href);
}
