import { useLayoutEffect, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { create } from 'zustand';

const GUARD_DURATION_MS = 300;

const useRestartCount = create<number>(() => 0);
let lastPressAtMs = -Infinity;

export function recordPress(): void {
  lastPressAtMs = Date.now();
}

/** A swipe back or a finished load also removes a guard, but no second tap follows those. */
function restartGuardsAfterPress(): void {
  if (Date.now() - lastPressAtMs > GUARD_DURATION_MS) return;
  useRestartCount.setState((restartCount) => restartCount + 1);
}

/**
 * Covers its parent briefly, so the second tap of a double tap cannot press whatever is now under
 * the finger: when the parent appears, and when a press closes another guard's parent, such as a
 * dialog above it. Outside its animation it has no height.
 */
export function DoubleTapGuard(): ReactElement {
  const restartCount = useRestartCount();
  useLayoutEffect(() => restartGuardsAfterPress, []);

  return <Animated.View key={restartCount} aria-hidden collapsable={false} style={GUARD_STYLE} />;
}

const GUARD_STYLE = {
  position: 'absolute',
  top: 0,
  width: '100%',
  height: 0,
  animationName: { from: { height: '100%' }, to: { height: '100%' } },
  animationDuration: GUARD_DURATION_MS,
} as const;
