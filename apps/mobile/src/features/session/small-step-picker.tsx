import { MAX_SMALL_STEP_LENGTH } from '@tendril/domain/limits';
import type { PlanDay } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RadioCard } from '@/components/radio-card';
import { TextField } from '@/components/text-field';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';
import { MoodPicker } from '@/features/mood/mood-picker';

import type { SmallStepForm } from './use-small-step-form';

interface SmallStepPickerProps {
  day: PlanDay;
  form: SmallStepForm;
}

export function SmallStepPicker({ day, form }: SmallStepPickerProps): ReactElement {
  // The list follows its end, so the field must be last while the keyboard is open.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useIsLargeTextLayout();
  const hasStep = form.selectedSuggestion !== null || form.customText !== '';
  return (
    <View style={styles.sections}>
      <View style={styles.choices}>
        <View role="radiogroup" aria-label="Suggested small steps" style={styles.choices}>
          {day.stepSuggestions.map((suggestion) => (
            <RadioCard
              key={suggestion}
              label={suggestion}
              selected={suggestion === form.selectedSuggestion}
              onPress={() => {
                form.selectSuggestion(suggestion);
              }}
            />
          ))}
        </View>
        <TextField
          label="Your own small step"
          isLabelHidden
          icon="edit"
          placeholder={isLargeText ? 'Your own…' : 'Or write your own…'}
          returnKeyType="done"
          value={form.customText}
          characterLimit={MAX_SMALL_STEP_LENGTH}
          onChangeText={form.changeCustomText}
          onFocus={() => {
            form.selectSuggestion(null);
          }}
        />
      </View>
      {hasStep && !isKeyboardVisible && <MoodPicker dayId={day.id} phase="after" />}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg }, choices: { gap: SPACING.sm } });
