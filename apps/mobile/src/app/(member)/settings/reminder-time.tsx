export { ReminderTimeScreen as default } from '@/features/reminders/reminder-time-screen';
