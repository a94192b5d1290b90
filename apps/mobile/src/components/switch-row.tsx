import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, DURATIONS_MS, RADII } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
}

/** The whole row is one switch, so it has a full-width target and one screen-reader stop. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));

  function toggleValue(): unknown {
    playHaptic('selection');
    return onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
