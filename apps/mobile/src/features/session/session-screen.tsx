import { getSessionConversationId } from '@tendril/domain/ids';
import type { PlanDay } from '@tendril/domain/records';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useConversation } from '@/features/conversation/conversation-data';
import { ConversationStarter } from '@/features/conversation/conversation-starter';
import { ThreadView } from '@/features/conversation/thread-view';
import { useMemoryExtraction } from '@/features/conversation/use-memory-extraction';
import { useThread } from '@/features/conversation/use-thread';
import { navigateHome } from '@/lib/navigate-home';

import { CompleteButton } from './complete-button';
import { CompletedCard } from './completed-card';
import { DayGate } from './day-gate';
import { ExerciseCard } from './exercise-card';
import { SessionComposer } from './session-composer';
import { SessionHeader } from './session-header';
import { SessionOpening } from './session-opening';
import { SmallStepPicker } from './small-step-picker';
import { useSkipStep } from './use-skip-step';
import { useSmallStepForm } from './use-small-step-form';

interface StageContent {
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
}

function Session({ day }: { day: PlanDay }): ReactElement {
  const { planId, dayNumber } = day;
  const conversationId = getSessionConversationId(day.id);
  const conversation = useConversation(conversationId).data;
  const thread = useThread(conversationId);
  const form = useSmallStepForm(day);
  const { isSkipping, skipStep } = useSkipStep(day.id, conversation);
  useMemoryExtraction(conversationId);

  function getStageContent(): StageContent {
    if (day.state === 'completed' && !form.hasSubmitted) {
      return {
        trailing: <CompletedCard day={day} />,
        footer: <Button label="Back to Home" variant="tinted" onPress={navigateHome} />,
      };
    }
    if (!conversation) return {};
    const { stage } = conversation;
    if (stage === 'smallStep' || stage === 'done') {
      return {
        trailing: <SmallStepPicker day={day} form={form} />,
        footer: <CompleteButton dayNumber={dayNumber} form={form} />,
      };
    }
    const isBusy = thread.isReplyPending || isSkipping;
    return {
      leading: stage === 'prompt' && <SessionOpening day={day} />,
      trailing: stage === 'exercise' && !isBusy && <ExerciseCard day={day} onSkip={skipStep} />,
      footer: <SessionComposer conversation={conversation} isBusy={isBusy} onSkip={skipStep} />,
    };
  }

  const { leading, trailing, footer } = getStageContent();
  const starter = <ConversationStarter request={{ kind: 'session', planId, dayNumber }} />;
  return (
    <Screen
      scroll={false}
      header={<SessionHeader day={day} conversation={conversation} />}
      footer={footer}
    >
      <ThreadView
        thread={thread}
        leading={leading}
        trailing={trailing}
        emptyState={day.state === 'completed' ? trailing : starter}
      />
      {day.state === 'completed' && form.hasSubmitted && (
        <Redirect href={`/day-complete/${dayNumber}`} />
      )}
    </Screen>
  );
}

export function SessionScreen(): ReactElement {
  return <DayGate>{(day) => <Session key={day.id} day={day} />}</DayGate>;
}
