import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { OverlayVisibilityContext } from '@/components/overlay';
import { createThemedStyles } from '@/constants/theme';

import { useAppLockStore, useIsAppLocked } from './app-lock-store';
import { LockScreen } from './lock-screen';

/** While locked, `children` stay mounted and keep their state, but nobody can see or reach them. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isLocked = useIsAppLocked();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  // The native app switcher blur lies beneath a presented modal, such as the safety plan.
  const isCovered = useAppLockStore((state) => state.isEnabled && state.isInactive) || isLocked;
  const unlockedVisibility = isCovered ? 'blank' : 'visible';

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isLocked}
        // A flattened view would be recreated by the style change, and its children with it.
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        <OverlayVisibilityContext value={isLocked ? 'hidden' : unlockedVisibility}>
          {children}
        </OverlayVisibilityContext>
      </View>
      {isCovered && <View style={styles.cover}>{isLocked && isEnabled && <LockScreen />}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
