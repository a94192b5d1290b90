import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTHS, createThemedStyles, SPACING } from '@/constants/theme';

const LINE_SPACING = SPACING.xxl;

/** Fills its parent with the horizontal lines of notebook paper. */
export function RuledLines(): ReactElement {
  const styles = useStyles();
  const [lineCount, setLineCount] = useState(0);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) =>
        setLineCount(Math.floor(nativeEvent.layout.height / LINE_SPACING))
      }
    >
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={styles.line} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    height: LINE_SPACING,
    borderBottomWidth: BORDER_WIDTHS.thin,
    borderColor: colors.ruledLine,
    opacity: 0.6,
  },
}));
