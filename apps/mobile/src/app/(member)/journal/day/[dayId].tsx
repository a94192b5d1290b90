export { DayPageScreen as default } from '@/features/journal/day-page-screen';
