import type { Conversation } from '@tendril/domain/records';
import { useState } from 'react';

import { useAdvanceSession } from './session-data';

interface StepSkipper {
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
    await advanceSession({ stage, promptIndex, outcome: 'skipped' });
    setIsSkipping(false);
  }

  return { isSkipping, skipStep };
}
