import { CHECK_IN_STAGES, INTRO_STAGES, type IntroStage } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useIsCompactLayout } from '@/constants/theme';
import { useConversation } from '@/features/conversation/conversation-data';
import { ConversationStarter } from '@/features/conversation/conversation-starter';
import { GuidedHeader } from '@/features/conversation/guided-header';
import { ThreadView } from '@/features/conversation/thread-view';
import { useThread } from '@/features/conversation/use-thread';

import { AnswerComposer } from './answer-composer';
import { QuestionsOpening } from './questions-opening';

const SCRIPTS = {
  intro: {
    title: 'Getting to know you',
    caption: 'come as you are',
    stages: INTRO_STAGES,
  },
  checkIn: {
    title: 'Checking in',
    caption: 'look how far you’ve come',
    stages: CHECK_IN_STAGES,
  },
} as const;

interface QuestionsScreenProps {
  kind: keyof typeof SCRIPTS;
  conversationId: string;
  onClose?: () => void;
}

/** The conversation that precedes a plan. Its stage is stored, so it resumes on any device. */
export function QuestionsScreen({
  kind,
  conversationId,
  onClose,
}: QuestionsScreenProps): ReactElement {
  const conversation = useConversation(conversationId).data;
  const thread = useThread(conversationId);
  const isCompact = useIsCompactLayout();

  const { title, caption } = SCRIPTS[kind];
  const stages: readonly IntroStage[] = SCRIPTS[kind].stages;
  const stageIndex = conversation ? stages.findIndex((stage) => stage === conversation.stage) : 0;
  const stepNumber = stageIndex === -1 ? stages.length : stageIndex + 1;

  return (
    <Screen
      scroll={false}
      header={
        <GuidedHeader
          onClose={onClose}
          title={title}
          subtitle={`Step ${stepNumber} of ${stages.length}`}
          stepNumber={stepNumber}
          stepCount={stages.length}
        />
      }
      footer={
        conversation && (
          <AnswerComposer
            conversationId={conversationId}
            stage={thread.isReplyPending ? undefined : stages[stageIndex]}
          />
        )
      }
    >
      <ThreadView
        thread={thread}
        leading={!isCompact && <QuestionsOpening caption={caption} isShort={kind === 'checkIn'} />}
        emptyState={<ConversationStarter request={{ kind }} />}
      />
    </Screen>
  );
}
