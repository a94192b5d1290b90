import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/theme';

const BENEFITS = ['All ten days of your plan', 'Unlimited chat with Pip', 'No ads'];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkCircle" color="success" />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
