import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { RadioCard } from '@/components/radio-card';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { useUpdatePreferences } from '@/features/account/profile-data';
import { navigateBack } from '@/lib/navigate-back';
import { useAction } from '@/lib/use-action';

import { DEFAULT_REMINDER_TIME, formatReminderTime } from './reminder-time';
import { TimePicker } from './time-picker';
import { useReminder } from './use-reminder';

const PRESETS = [
  { label: 'First thing', time: '08:00' },
  { label: 'Lunchtime', time: '12:30' },
  { label: 'Early evening', time: '18:00' },
  { label: 'Winding down', time: DEFAULT_REMINDER_TIME },
];

export function ReminderTimeScreen(): ReactElement {
  const { reminderTime } = useReminder();
  const updatePreferences = useUpdatePreferences();
  const [editedTime, setEditedTime] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isFocused = useIsFocused();
  // On iOS the inline picker fills the card.
  const showsAvatar = !useIsCompactLayout() && Platform.OS !== 'ios';
  const selectedTime = editedTime ?? reminderTime;
  const { runAction, isRunning, errorMessage } = useAction(async () => {
    await updatePreferences({ reminderTime: selectedTime });
    setIsSaved(true);
  });

  // After a slow save, going back at once would close whichever screen is then in front.
  useEffect(() => {
    if (isSaved && isFocused) navigateBack();
  }, [isSaved, isFocused]);

  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={
        <>
          {errorMessage && <Notice kind="error" message={errorMessage} />}
          <Button label="Save time" busy={isRunning} onPress={runAction} />
        </>
      }
    >
      <Heading highlight="suits you">What time suits you?</Heading>
      <Card variant="tinted" style={styles.clock}>
        {showsAvatar && <CompanionAvatar size="large" pose="happy" />}
        <View accessible>
          <AppText color="textMuted" align="center">
            One quiet reminder a day
          </AppText>
          <AppText variant="display" align="center">
            {formatReminderTime(selectedTime)}
          </AppText>
        </View>
        <TimePicker reminderTime={selectedTime} onChange={setEditedTime} />
      </Card>
      <SectionLabel>Good moments to pause</SectionLabel>
      <View role="radiogroup" aria-label="Suggested times" style={styles.presets}>
        {PRESETS.map(({ label, time }) => (
          <RadioCard
            key={time}
            label={label}
            value={formatReminderTime(time)}
            selected={time === selectedTime}
            onPress={() => setEditedTime(time)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  presets: { gap: SPACING.sm },
});
