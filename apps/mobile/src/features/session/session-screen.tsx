import { getSessionConversationId } from '@tendril/domain/ids';
import type { PlanDay } from '@tendril/domain/records';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { GUTTER, SPACING, useIsShortLayout } from '@/constants/theme';
import { useConversation } from '@/features/conversation/conversation-data';
import { ConversationStarter } from '@/features/conversation/conversation-starter';
import { ThreadView } from '@/features/conversation/thread-view';
import { useMemoryExtraction } from '@/features/conversation/use-memory-extraction';
import { useThread } from '@/features/conversation/use-thread';
import { MoodPicker } from '@/features/mood/mood-picker';
import { navigateHome } from '@/lib/navigate-home';

import { CompleteButton } from './complete-button';
import { CompletedCard } from './completed-card';
import { DayGate } from './day-gate';
import { ExerciseCard } from './exercise-card';
import { SessionComposer } from './session-composer';
import { SessionHeader } from './session-header';
import { SessionOpening } from './session-opening';
import { SmallStepPicker } from './small-step-picker';
import { useIsMoodPinned } from './use-is-mood-pinned';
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
  const isMoodPinned = useIsMoodPinned(day.id, conversation);
  const isShort = useIsShortLayout();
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
      const picker = <SmallStepPicker day={day} form={form} />;
      const button = <CompleteButton dayNumber={dayNumber} form={form} />;
      // The button's error can be taller than a short layout, where it scrolls with the choices.
      if (isShort)
        return {
          trailing: (
            <View style={styles.form}>
              {picker}
              {button}
            </View>
          ),
        };
      return { trailing: picker, footer: button };
    }
    const isBusy = thread.isReplyPending || isSkipping;
    return {
      leading: stage === 'prompt' && <SessionOpening day={day} hasMoodPicker={!isMoodPinned} />,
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
      {isMoodPinned && (
        <View style={styles.pinned}>
          <MoodPicker dayId={day.id} phase="before" />
        </View>
      )}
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

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  form: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
