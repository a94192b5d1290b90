import type { MoodPhase, MoodValue } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Touchable } from '@/components/touchable';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
} from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

import { saveMoodRating, useSessionMood } from './mood-data';
import { MoodFace } from './mood-face';
import { MOOD_LABELS, MOOD_VALUES } from './session-mood';

const FACE_SIZE = 40;

const QUESTIONS: Record<MoodPhase, string> = {
  before: 'How are you feeling as we start?',
  after: 'How are you feeling now?',
};

interface MoodPickerProps {
  dayId: string;
  phase: MoodPhase;
}

/** A card that saves each press at once. */
export function MoodPicker({ dayId, phase }: MoodPickerProps): ReactElement {
  const styles = useStyles();
  const selectedValue = useSessionMood(dayId)[phase];

  function selectValue(value: MoodValue): void {
    playHaptic('selection');
    saveMoodRating(dayId, phase, value);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="labelSmall" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {QUESTIONS[phase]}
      </AppText>
      <View role="radiogroup" aria-label={QUESTIONS[phase]} style={styles.options}>
        {MOOD_VALUES.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={MOOD_LABELS[value]}
              onPress={() => selectValue(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <MoodFace value={value} size={FACE_SIZE} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {MOOD_LABELS[value]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  options: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
