import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

/** One mark for each thing to notice. Pressing a mark checks it and all marks before it. */
export function ItemTally({ itemCount }: { itemCount: number }): ReactElement {
  const styles = useStyles();
  const [checkedCount, setCheckedCount] = useState(0);
  const itemNumbers = Array.from({ length: itemCount }, (_, index) => index + 1);

  function toggleItem(itemNumber: number): void {
    playHaptic('selection');
    setCheckedCount(itemNumber <= checkedCount ? itemNumber - 1 : itemNumber);
  }

  return (
    <View style={styles.tally}>
      <View style={styles.marks}>
        {itemNumbers.map((itemNumber) => {
          const isChecked = itemNumber <= checkedCount;
          return (
            <Touchable
              key={itemNumber}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={`Found ${itemNumber} of ${itemCount}`}
              onPress={() => toggleItem(itemNumber)}
              style={[styles.mark, isChecked && styles.checkedMark]}
            >
              {isChecked ? (
                <Icon name="leaf" color="onHighlight" />
              ) : (
                <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {itemNumber}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText variant="handwriting" align="center">
        {checkedCount === itemCount ? 'well noticed' : 'tap as you go, if you like'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tally: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  mark: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  checkedMark: { borderColor: colors.onHighlight, backgroundColor: colors.highlight },
}));
