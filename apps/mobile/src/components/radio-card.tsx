import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTHS, RADII, SIZES, SPACING, useIsLargeTextLayout } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

import { AppText } from './app-text';
import { Card } from './card';
import { SelectionMark } from './selection-mark';

interface RadioCardProps {
  label: string;
  description?: string;
  /** Shown at the end of the card, such as a price. */
  value?: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One choice. Its parent has `role="radiogroup"`. */
export function RadioCard({
  label,
  description,
  value,
  selected,
  disabled,
  onPress,
}: RadioCardProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const valueText = value ? <AppText variant="label">{value}</AppText> : null;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Card
      role="radio"
      aria-checked={selected}
      variant={selected ? 'featured' : 'plain'}
      direction="row"
      disabled={disabled}
      onPress={handlePress}
      style={[styles.card, !selected && styles.unselected]}
    >
      <SelectionMark shape="circle" checked={selected} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {isLargeText && valueText}
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {!isLargeText && valueText}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: SIZES.button, paddingVertical: SPACING.md, borderRadius: RADII.md },
  // Makes up for the thinner border, so that selecting a card moves nothing.
  unselected: { margin: BORDER_WIDTHS.thick - BORDER_WIDTHS.thin },
  labels: { flex: 1 },
});
