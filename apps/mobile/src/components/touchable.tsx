import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/theme';

import { recordPress } from './double-tap-guard';

/** Further presses are ignored until a returned promise settles. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children?: ReactNode;
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed and disabled states, and one press at a time. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);
  const isBusy = pressableProps['aria-busy'];

  function handlePress(): void {
    if (isBusy || isPendingRef.current) return;
    recordPress();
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
