import type { CallableRequest } from '@tendril/domain/callables';
import { getSessionConversationId } from '@tendril/domain/ids';

import { showFailureToast } from '@/components/failure-toast';
import { useCallable } from '@/lib/callable';

type Advance = Omit<CallableRequest<'advanceSession'>, 'conversationId'>;

/** The returned function shows a failure and never rejects. */
export function useAdvanceSession(dayId: string): (advance: Advance) => Promise<void> {
  const advanceSession = useCallable('advanceSession');
  return async (advance) => {
    try {
      await advanceSession({ ...advance, conversationId: getSessionConversationId(dayId) });
    } catch (error) {
      showFailureToast(error);
    }
  };
}
