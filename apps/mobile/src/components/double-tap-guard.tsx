import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

const GUARD_DURATION_MS = 300;

/**
 * Covers a parent that has just appeared, so the second tap of a double tap cannot press whatever
 * is now under the finger. Outside its animation it has no height.
 */
export function DoubleTapGuard(): ReactElement {
  return <Animated.View aria-hidden collapsable={false} style={GUARD_STYLE} />;
}

const GUARD_STYLE = {
  position: 'absolute',
  top: 0,
  width: '100%',
  height: 0,
  animationName: { from: { height: '100%' }, to: { height: '100%' } },
  animationDuration: GUARD_DURATION_MS,
} as const;
