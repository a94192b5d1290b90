import type { CrisisCategory } from '@tendril/domain/records';
import { useRef, useState } from 'react';

import { useTextScreening } from '@/features/crisis/use-text-screening';

interface AnswerScreening {
  crisisCategory: CrisisCategory | null;
  screenAnswers: (text: string) => Promise<void>;
  dismissCrisis: () => void;
}

/** Unchanged text is screened again only if its last screening did not clear it. */
export function useAnswerScreening(): AnswerScreening {
  const screenText = useTextScreening();
  const [crisisCategory, setCrisisCategory] = useState<CrisisCategory | null>(null);
  const clearedTextRef = useRef('');

  async function screenAnswers(text: string): Promise<void> {
    if (text === clearedTextRef.current) return;
    const outcome = await screenText(text);
    if (outcome === 'none') clearedTextRef.current = text;
    else if (outcome !== 'unknown') setCrisisCategory(outcome);
  }

  return { crisisCategory, screenAnswers, dismissCrisis: () => setCrisisCategory(null) };
}
