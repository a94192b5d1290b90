import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ToastHost } from '@/components/toast';
import { AppLockGate } from '@/features/app-lock/app-lock-gate';

// Crisis help works behind the app lock. A written exercise has a gate of its own.
const UNLOCKED_ROUTE_NAMES = ['crisis', 'exercise/[exerciseId]'];

interface RootScreenFrameProps {
  routeName: string;
  children: ReactNode;
}

/** The lock and the toast are drawn inside each screen, because a native modal covers the root. */
export function RootScreenFrame({ routeName, children }: RootScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {UNLOCKED_ROUTE_NAMES.includes(routeName) ? children : <AppLockGate>{children}</AppLockGate>}
      {isFocused && <ToastHost />}
    </>
  );
}
