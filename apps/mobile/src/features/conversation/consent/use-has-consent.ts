import { hasAiConsent } from '@tendril/domain/access';

import { useProfile } from '@/features/account/profile-data';

export function useHasConsent(): boolean {
  const profile = useProfile().data;
  return profile !== null && hasAiConsent(profile);
}
