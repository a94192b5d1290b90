export { DayCompleteScreen as default } from '@/features/plan/day-complete-screen';
