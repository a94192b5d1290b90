import { router } from 'expo-router';

/** Closes every screen above Home. Without Home in the history, it replaces the current screen. */
export function navigateHome(): void {
  router.dismissTo('/');
}
