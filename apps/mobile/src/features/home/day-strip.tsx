import type { PlanDay } from '@tendril/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/constants/theme';

/** The plan's progress. The cells are too narrow to be targets, so the strip is one button. */
export function DayStrip({ days }: { days: PlanDay[] }): ReactElement {
  const styles = useStyles();
  const completedCount = days.filter(({ state }) => state === 'completed').length;

  return (
    <Touchable
      aria-label={`${completedCount} of ${days.length} days completed`}
      accessibilityHint="Opens your plan"
      onPress={() => router.navigate('/plan')}
      style={styles.strip}
    >
      {days.map(({ dayNumber, state }) => (
        <View key={dayNumber} aria-hidden style={[styles.cell, styles[state]]}>
          {state === 'completed' ? (
            <Icon name="check" color="success" size="small" />
          ) : (
            <AppText
              variant="numeral"
              color={state === 'available' ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1}
            >
              {dayNumber}
            </AppText>
          )}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: SPACING.xs,
    height: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
  completed: { backgroundColor: colors.successTint },
  available: { backgroundColor: colors.primary },
  locked: { backgroundColor: colors.surfaceTinted },
}));
