import type { Conversation } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { getPromptChips } from '@/data/prompt-chips';
import { Composer } from '@/features/conversation/composer/composer';
import { SuggestionRow } from '@/features/conversation/composer/suggestion-row';
import { useComposer } from '@/features/conversation/composer/use-composer';
import { useIsOnline } from '@/lib/connectivity';

const ANSWER_LABELS = getPromptChips('session').map((chip) => chip.label);

interface SessionComposerProps {
  conversation: Conversation;
  isBusy: boolean;
  onSkip: () => Promise<void>;
}

export function SessionComposer({
  conversation: { id, stage },
  isBusy,
  onSkip,
}: SessionComposerProps): ReactElement {
  const composer = useComposer(id);
  const isOnline = useIsOnline();
  return (
    <>
      {(stage === 'prompt' || stage === 'reflection') && isOnline && (
        <SuggestionRow
          labels={composer.canSend && !isBusy ? ANSWER_LABELS : []}
          onSelect={composer.sendChip}
        >
          {!isBusy && <Chip label="Skip" icon="skip" onPress={onSkip} />}
        </SuggestionRow>
      )}
      <Composer composer={composer} />
    </>
  );
}
