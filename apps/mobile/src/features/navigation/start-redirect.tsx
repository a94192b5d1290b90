import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountStage } from './use-account-stage';

const FIRST_ROUTES = {
  signedOut: '/welcome',
  loading: '/',
  intro: '/intro',
  creatingPlan: '/creating-plan',
  ready: '/',
} as const;

/** The router ignores a navigation to a guarded route, so this unguarded one picks the target. */
export function StartRedirect(): ReactElement {
  return <Redirect href={FIRST_ROUTES[useAccountStage()]} />;
}
