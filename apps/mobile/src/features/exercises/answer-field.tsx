import type { WritingStep } from '@tendril/domain/exercises/exercise';
import { MAX_ANSWER_LENGTH } from '@tendril/domain/exercises/written-answers';
import type { ReactElement } from 'react';

import { TextField } from '@/components/text-field';
import { useDraft } from '@/lib/drafts';

interface AnswerFieldProps {
  step: WritingStep;
  draftKey: string;
  autoFocus?: boolean;
}

export function AnswerField({ step, draftKey, autoFocus }: AnswerFieldProps): ReactElement {
  const [answer, setAnswer] = useDraft(draftKey);

  return (
    <TextField
      label={step.question}
      isLabelHidden
      multiline
      autoFocus={autoFocus}
      placeholder={step.placeholder}
      characterLimit={MAX_ANSWER_LENGTH}
      value={answer}
      onChangeText={setAnswer}
    />
  );
}
