import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

export const DEFAULT_REMINDER_TIME = '20:30';

/** The date part is fixed, because today can skip an hour for daylight saving. */
export function parseReminderTime(reminderTime: string): Date {
  return new Date(`2024-01-10T${reminderTime}:00`);
}

export function serializeReminderTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** Follows the phone's 12- or 24-hour setting. */
export function formatReminderTime(reminderTime: string): string {
  const [calendar] = getCalendars();
  return calendar.uses24hourClock
    ? reminderTime
    : format(parseReminderTime(reminderTime), 'h:mm aaa');
}
