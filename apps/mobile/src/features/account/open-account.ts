import { router } from 'expo-router';

export function openAccount(): void {
  router.navigate('/account');
}
