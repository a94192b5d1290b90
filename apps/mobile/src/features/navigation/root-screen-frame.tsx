import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ToastHost } from '@/components/toast';
import { AccountLoadingScreen } from '@/features/account/account-loading-screen';
import { AppLockGate } from '@/features/app-lock/app-lock-gate';

// Crisis help waits for neither the account nor the app lock. A written exercise has its own gate.
const PUBLIC_ROUTE_NAMES = ['crisis', 'exercise/[exerciseId]'];

interface RootScreenFrameProps {
  routeName: string;
  isAccountLoading: boolean;
  children: ReactNode;
}

/** The lock and the toast are drawn inside each screen, because a native modal covers the root. */
export function RootScreenFrame({
  routeName,
  isAccountLoading,
  children,
}: RootScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {PUBLIC_ROUTE_NAMES.includes(routeName) ? (
        children
      ) : (
        <AppLockGate>{isAccountLoading ? <AccountLoadingScreen /> : children}</AppLockGate>
      )}
      {isFocused && <ToastHost />}
    </>
  );
}
