import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';

interface ChipRowProps extends ViewProps {
  /**
   * `stack` gives each chip a full-width line.
   * `scroll` is one line that extends over the parent's gutters to the screen's edges.
   */
  layout?: 'wrap' | 'center' | 'stack' | 'scroll';
}

export function ChipRow({ layout = 'wrap', style, ...viewProps }: ChipRowProps): ReactElement {
  if (layout !== 'scroll') return <View style={[styles[layout], style]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  center: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
