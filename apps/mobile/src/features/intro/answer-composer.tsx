import { formatChipAnswer, INTRO_CHIPS } from '@tendril/domain/conversation/intro-chips';
import type { IntroStage } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { Composer } from '@/features/conversation/composer/composer';
import { useComposer } from '@/features/conversation/composer/use-composer';
import { useIsOnline } from '@/lib/connectivity';

import { AnswerChips } from './answer-chips';
import { useSelectedChips } from './use-selected-chips';

interface AnswerComposerProps {
  conversationId: string;
  /** The stage whose question is open. Undefined while the assistant is answering. */
  stage: IntroStage | undefined;
}

/** Answers a question with chips, typing, voice, or chips together with either. */
export function AnswerComposer({ conversationId, stage }: AnswerComposerProps): ReactElement {
  const { labels, toggleLabel, clearLabels } = useSelectedChips(conversationId, stage);
  const composer = useComposer(conversationId, {
    formatMessage: (text) => formatChipAnswer(labels, text),
    onSend: clearLabels,
  });
  const isOnline = useIsOnline();
  const group = stage && INTRO_CHIPS[stage];

  return (
    <>
      {group && composer.canSend && (
        <AnswerChips
          key={stage}
          group={group}
          selectedLabels={labels}
          onPress={group.isMultiSelect ? toggleLabel : composer.sendChip}
        />
      )}
      {!isOnline && <Notice message="Your answers are saved. Connect to carry on." />}
      <Composer
        composer={composer}
        placeholder={stage && (stage === 'name' ? 'A name or nickname…' : 'Or say it your way…')}
      />
    </>
  );
}
