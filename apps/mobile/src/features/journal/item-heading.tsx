import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

interface ItemHeadingProps {
  illustration: ReactNode;
  caption: string;
  title: string;
}

/** The first row of a pressable journal card. */
export function ItemHeading({ illustration, caption, title }: ItemHeadingProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;

  return (
    <>
      <View style={styles.row}>
        {illustration}
        <View style={styles.labels}>
          <AppText variant="caption">{caption}</AppText>
          {!isLargeText && titleText}
        </View>
        <Icon name="chevronRight" color="textMuted" size="small" />
      </View>
      {isLargeText && titleText}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
