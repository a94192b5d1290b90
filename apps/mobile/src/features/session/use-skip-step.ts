import type { Conversation } from '@tendril/domain/records';
import { useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/features/conversation/use-send-message';
import { waitMs } from '@/lib/wait-ms';

import { useAdvanceSession } from './session-data';

interface StepSkipper {
  /** Lasts longer than a double tap, whose second tap would otherwise skip the next step too. */
  isSkipping: boolean;
  skipStep: () => Promise<void>;
}

export function useSkipStep(dayId: string, conversation: Conversation | null): StepSkipper {
  const advanceSession = useAdvanceSession(dayId);
  const [isSkipping, setIsSkipping] = useState(false);

  async function skipStep(): Promise<void> {
    if (!conversation) return;
    const { stage, promptIndex } = conversation;
    if (stage !== 'prompt' && stage !== 'exercise' && stage !== 'reflection') return;
    setIsSkipping(true);
    await Promise.all([
      advanceSession({ stage, promptIndex, outcome: 'skipped' }),
      waitMs(DOUBLE_TAP_INTERVAL_MS),
    ]);
    setIsSkipping(false);
  }

  return { isSkipping, skipStep };
}
