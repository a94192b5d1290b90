import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import type { Preferences } from '@tendril/domain/records';

import { showFailureToast } from '@/components/failure-toast';
import { useUpdatePreferences } from '@/features/account/profile-data';
import { clearOutbox } from '@/features/conversation/outbox';
import { useCallable } from '@/lib/callable';

/** For controls that save at once. A failure is shown as a toast. */
export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const updatePreferences = useUpdatePreferences();
  return (changes) => updatePreferences(changes).catch(showFailureToast);
}

export function useClearChat(): () => Promise<void> {
  const clearChat = useCallable('clearChat');
  return async () => {
    await clearChat({});
    clearOutbox(FREE_CONVERSATION_ID);
  };
}
