import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayIllustration } from '@/components/day-illustration';
import { SPACING } from '@/constants/theme';

const MIDDLE_SIZE = 112;
const SIDE_SIZE = 92;

/** Three overlapping day illustrations. */
export function PaywallIllustration(): ReactElement {
  return (
    <View style={styles.row}>
      <DayIllustration dayNumber={4} size={SIDE_SIZE} rotation={-9} />
      <View style={styles.middle}>
        <DayIllustration dayNumber={9} size={MIDDLE_SIZE} rotation={0} />
      </View>
      <DayIllustration dayNumber={10} size={SIDE_SIZE} rotation={9} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  middle: { zIndex: 1, marginHorizontal: -SPACING.sm },
});
