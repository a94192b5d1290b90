import type { Conversation } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { getPromptChips } from '@/data/prompt-chips';
import { Composer } from '@/features/conversation/composer/composer';
import { SuggestionRow } from '@/features/conversation/composer/suggestion-row';
import { useComposer } from '@/features/conversation/composer/use-composer';
import { useIsOnline } from '@/lib/connectivity';

import { useAdvanceSession } from './session-data';

const ANSWER_LABELS = getPromptChips('session').map((chip) => chip.label);

interface SessionComposerProps {
  dayId: string;
  conversation: Conversation;
  isReplyPending: boolean;
}

export function SessionComposer({
  dayId,
  conversation: { id, stage, promptIndex },
  isReplyPending,
}: SessionComposerProps): ReactElement {
  const composer = useComposer(id);
  const advanceSession = useAdvanceSession(dayId);
  const isOnline = useIsOnline();
  return (
    <>
      {(stage === 'prompt' || stage === 'reflection') && isOnline && (
        <SuggestionRow
          labels={composer.canSend && !isReplyPending ? ANSWER_LABELS : []}
          onSelect={composer.sendChip}
        >
          {!isReplyPending && (
            <Chip
              label="Skip"
              icon="skip"
              onPress={() => advanceSession({ stage, promptIndex, outcome: 'skipped' })}
            />
          )}
        </SuggestionRow>
      )}
      <Composer composer={composer} />
    </>
  );
}
