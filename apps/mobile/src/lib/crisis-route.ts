import type { CrisisCategory } from '@tendril/domain/records';
import { router } from 'expo-router';

interface CrisisRouteParams {
  category?: CrisisCategory;
  origin?: 'conversation';
}

let isRouteMounted = false;

/** The Crisis sheet calls this when it mounts. Returns the function to call when it unmounts. */
export function registerCrisisRoute(): () => void {
  isRouteMounted = true;
  return () => {
    isRouteMounted = false;
  };
}

/** Opens the Crisis sheet, or returns to the one that is open under the current screen. */
export function navigateToCrisisRoute(params: CrisisRouteParams = {}): void {
  const href = { pathname: '/crisis', params: { ...params } } as const;
  if (isRouteMounted) router.dismissTo(href);
  else router.navigate(href);
}
