import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import type { Preferences } from '@tendril/domain/records';

import { showToast } from '@/components/toast';
import { useUpdatePreferences } from '@/features/account/profile-data';
import { clearOutbox } from '@/features/conversation/outbox';
import { useCallable } from '@/lib/callable';
import { getFailureMessage } from '@/lib/failure-messages';

/** For controls that save at once. A failure is shown as a toast. */
export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const updatePreferences = useUpdatePreferences();
  return (changes) =>
    updatePreferences(changes).catch((error: unknown) => {
      showToast(getFailureMessage(error));
    });
}

export function useClearChat(): () => Promise<void> {
  const clearChat = useCallable('clearChat');
  return async () => {
    await clearChat({});
    clearOutbox(FREE_CONVERSATION_ID);
  };
}
