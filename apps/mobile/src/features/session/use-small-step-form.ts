import { MAX_SMALL_STEP_LENGTH } from '@tendril/domain/limits';
import type { PlanDay } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';
import { collapseWhitespace } from '@tendril/domain/text';
import { useState } from 'react';

import { openCrisisSheet } from '@/features/crisis/open-crisis-sheet';
import { useCallable } from '@/lib/callable';
import { useDraft } from '@/lib/drafts';
import { getFailureMessage } from '@/lib/failure-messages';

const CRISIS_MESSAGE =
  'Your safety comes first, and “Get help” is always at the top. When you’re ready, choose a step that looks after you.';

export interface SmallStepForm {
  /** Null while the user's own text is the step. */
  selectedSuggestion: string | null;
  customText: string;
  /** Stays true after a failure, because a call whose answer was lost may have completed the day. */
  hasSubmitted: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  selectSuggestion: (suggestion: string | null) => void;
  changeCustomText: (text: string) => void;
  submitStep: () => Promise<void>;
}

export function getStepDraftKey(dayId: string): string {
  return `small-step:${dayId}`;
}

function findStepError(stepText: string): string | null {
  if (stepText === '') return 'Pick a step, or write your own.';
  if (stepText.length <= MAX_SMALL_STEP_LENGTH) return null;
  return `Shorten your step to ${MAX_SMALL_STEP_LENGTH} characters.`;
}

export function useSmallStepForm({ id, planId, dayNumber }: PlanDay): SmallStepForm {
  const completeDay = useCallable('completeDay');
  const [customText, setCustomText] = useDraft(getStepDraftKey(id));
  const [selectedSuggestion, setSelectedSuggestion] = useState<string | null>(null);
  const [status, setStatus] = useState<'editing' | 'submitted' | 'rejected'>('editing');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function selectSuggestion(suggestion: string | null): void {
    setSelectedSuggestion(suggestion);
    setErrorMessage(null);
  }

  function rejectStep(message: string): void {
    setStatus('rejected');
    setErrorMessage(message);
  }

  async function submitStep(): Promise<void> {
    const smallStepText = selectedSuggestion ?? collapseWhitespace(customText);
    const detectedCategory = selectedSuggestion === null ? detectCrisis(smallStepText) : null;
    if (detectedCategory) openCrisisSheet(detectedCategory);

    const validationError = findStepError(smallStepText);
    setErrorMessage(validationError);
    if (validationError) return;

    // The call follows the detector's yes too, so that the server records the crisis.
    setStatus('submitted');
    await completeDay({ planId, dayNumber, smallStepText }).then(
      ({ crisisCategory }) => {
        if (!crisisCategory) return;
        if (!detectedCategory) openCrisisSheet(crisisCategory);
        rejectStep(CRISIS_MESSAGE);
      },
      (error: unknown) => {
        rejectStep(detectedCategory ? CRISIS_MESSAGE : getFailureMessage(error));
      },
    );
  }

  return {
    selectedSuggestion,
    customText,
    hasSubmitted: status !== 'editing',
    isBusy: status === 'submitted',
    errorMessage,
    selectSuggestion,
    changeCustomText: (text) => {
      selectSuggestion(null);
      setCustomText(text);
    },
    submitStep,
  };
}
