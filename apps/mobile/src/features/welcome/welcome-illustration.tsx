import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { DayIllustration } from '@/components/day-illustration';
import { SPACING } from '@/constants/theme';

const MIN_HEIGHT = 72;
const MIN_HEIGHT_FOR_TWO_ROWS = 180;

/** Takes the height that the text leaves free, and scales its drawings to fit. */
export function WelcomeIllustration(): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const hasTwoRows = height >= MIN_HEIGHT_FOR_TWO_ROWS;
  const sideLength = Math.min(width * 0.26, height * (hasTwoRows ? 0.36 : 0.62));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setLayout(nativeEvent.layout);
  }

  return (
    <Card variant="ruled" onLayout={handleLayout} style={styles.card}>
      <View
        style={[StyleSheet.absoluteFill, styles.illustrations, !hasTwoRows && styles.singleRow]}
      >
        <View style={styles.row}>
          <DayIllustration dayNumber={3} size={sideLength} rotation={-9} />
          <DayIllustration dayNumber={8} size={sideLength * 0.9} rotation={8} />
        </View>
        {hasTwoRows && (
          <View style={styles.row}>
            <DayIllustration dayNumber={9} size={sideLength * 0.75} rotation={7} />
            <DayIllustration dayNumber={2} size={sideLength * 0.85} rotation={-6} />
          </View>
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.companion]}>
        <CompanionAvatar pose="happy" size={Math.min(width * 0.52, height * 0.84)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: MIN_HEIGHT },
  illustrations: { justifyContent: 'space-between', padding: SPACING.lg },
  singleRow: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  companion: { alignItems: 'center', justifyContent: 'center' },
});
