import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';
import { useAppStateChange } from '@/lib/use-app-state-change';
import { useBlur } from '@/lib/use-blur';

import { useHasConsent } from './consent/use-has-consent';
import { useConversation } from './conversation-data';

/** Extracts memories when the user leaves the conversation or the app. */
export function useMemoryExtraction(conversationId: string): void {
  const extractMemories = useCallable('extractMemories');
  const needsExtraction = useConversation(conversationId).data?.needsExtraction;
  const hasConsent = useHasConsent();
  const isOnline = useIsOnline();

  function extractIfNeeded(): void {
    // A failed extraction runs again at the next launch.
    if (needsExtraction && hasConsent && isOnline) void Promise.allSettled([extractMemories({})]);
  }

  useBlur(extractIfNeeded);
  useAppStateChange('background', extractIfNeeded);
}
