import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDisclaimerState } from '@/features/welcome/disclaimer-state';

export function SignInLayout(): ReactElement {
  const isDisclaimerAccepted = useDisclaimerState((state) => state.isAccepted);
  if (!isDisclaimerAccepted) return <Redirect href="/welcome" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
