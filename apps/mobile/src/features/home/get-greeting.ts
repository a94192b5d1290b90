import { getShortName } from '@/features/account/get-short-name';

function getSalutation(hour: number): string {
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function getGreeting(now: Date, displayName: string | undefined, isCompact = false): string {
  const salutation = isCompact ? 'Hi' : getSalutation(now.getHours());
  return displayName ? `${salutation}, ${getShortName(displayName)}` : salutation;
}
