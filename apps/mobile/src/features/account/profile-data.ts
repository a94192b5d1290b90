import { hasSubscription } from '@tendril/domain/access';
import { AI_CONSENT_VERSION } from '@tendril/domain/limits';
import { getProfilePath } from '@tendril/domain/paths';
import type { Preferences, Profile } from '@tendril/domain/records';
import { serverTimestamp, type UpdateData } from 'firebase/firestore';

import { useMirroredDocument, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { useUpdateDocument } from '@/lib/use-update-document';

import { useServerNow } from './server-clock';

export function useProfile(): QueryResult<Profile | null> {
  return useMirroredDocument<Profile>(getProfilePath);
}

export function useIsSubscribed(): boolean {
  const profile = useProfile().data;
  const now = useServerNow();
  return profile !== null && hasSubscription(profile, now);
}

/** The returned function rejects when offline, refused or timed out. */
export function useUpdatePreferences(): (changes: UpdateData<Preferences>) => Promise<void> {
  const updateDocument = useUpdateDocument();
  return (changes) => updateDocument(getProfilePath, changes);
}

export function useSetAiConsent(): (hasConsent: boolean) => Promise<void> {
  const updatePreferences = useUpdatePreferences();
  return (hasConsent) =>
    updatePreferences(
      hasConsent
        ? { aiConsentVersion: AI_CONSENT_VERSION, aiConsentAt: serverTimestamp() }
        : { aiConsentVersion: null, aiConsentAt: null },
    );
}
