import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { useColorSchemeName } from '@/constants/theme';

import { parseReminderTime, serializeReminderTime } from './reminder-time';

interface TimePickerProps {
  reminderTime: string;
  onChange: (reminderTime: string) => void;
}

/** The system's picker: a dialog on Android, a wheel on iOS. */
export function TimePicker({ reminderTime, onChange }: TimePickerProps): ReactElement {
  const colorScheme = useColorSchemeName();
  const pickerProps = {
    mode: 'time',
    value: parseReminderTime(reminderTime),
    onValueChange: (_event: unknown, date: Date): void => {
      onChange(serializeReminderTime(date));
    },
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        label="Choose a time"
        icon="clock"
        variant="surface"
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel="Reminder time"
      display="spinner"
      themeVariant={colorScheme}
    />
  );
}
