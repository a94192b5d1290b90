import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/theme';
import { acceptTap, type Tap } from '@/lib/double-tap';

/** Further presses are ignored until a returned promise settles. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'onPress' | 'onPressIn' | 'style'
> {
  children?: ReactNode;
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed and disabled states, and a double-tap guard. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);
  // A screen reader can press without a tap.
  const tapRef = useRef<Tap | null>(null);
  const isBusy = pressableProps['aria-busy'];

  function handlePressIn({
    nativeEvent: { pageX, pageY, timestamp },
  }: GestureResponderEvent): void {
    tapRef.current = { pageX, pageY, timestamp };
  }

  function handlePress(): void {
    const tap = tapRef.current;
    tapRef.current = null;
    if (isBusy || isPendingRef.current || (tap && !acceptTap(tap))) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
