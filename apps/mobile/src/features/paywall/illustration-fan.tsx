import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayIllustration } from '@/components/day-illustration';
import { SPACING } from '@/constants/theme';

const SIDE_SCALE = 0.82;

/** Three overlapping day illustrations. `size` is the side length of the middle one. */
export function IllustrationFan({ size }: { size: number }): ReactElement {
  return (
    <View style={styles.row}>
      <DayIllustration dayNumber={4} size={size * SIDE_SCALE} rotation={-9} />
      <View style={styles.middle}>
        <DayIllustration dayNumber={9} size={size} rotation={0} />
      </View>
      <DayIllustration dayNumber={10} size={size * SIDE_SCALE} rotation={9} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  middle: { zIndex: 1, marginHorizontal: -SPACING.sm },
});
