import { useIsFocused } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScreenFocusContext } from '@/components/overlay';
import { StorageWarning } from '@/components/storage-warning';
import { ToastHost } from '@/components/toast';
import { AccountLoadingScreen } from '@/features/account/account-loading-screen';
import { AppLockGate } from '@/features/app-lock/app-lock-gate';

// Crisis help waits for neither the account nor the app lock. A written exercise has its own gate.
const PUBLIC_ROUTE_NAMES = ['crisis', 'exercise/[exerciseId]'];
// iOS presents a modal, and any screen above one, outside the root's safe area provider.
const MODAL_ROUTE_NAMES = [...PUBLIC_ROUTE_NAMES, 'paywall', 'safety-plan', 'terms', 'privacy'];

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
  const canBeModal = Platform.OS === 'ios' && MODAL_ROUTE_NAMES.includes(routeName);
  const Container = canBeModal ? SafeAreaProvider : Fragment;
  return (
    <Container>
      <ScreenFocusContext value={isFocused}>
        {PUBLIC_ROUTE_NAMES.includes(routeName) ? (
          children
        ) : (
          <AppLockGate>{isAccountLoading ? <AccountLoadingScreen /> : children}</AppLockGate>
        )}
      </ScreenFocusContext>
      {isFocused && <ToastHost />}
      {isFocused && routeName !== 'crisis' && <StorageWarning />}
    </Container>
  );
}
