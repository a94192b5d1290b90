import { router } from 'expo-router';

export function openDayPage(dayId: string): void {
  router.navigate({ pathname: '/journal/day/[dayId]', params: { dayId } });
}
