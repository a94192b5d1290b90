import { getCheckInConversationId } from '@tendril/domain/ids';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsSubscribed } from '@/features/account/profile-data';
import { useHasConsent } from '@/features/conversation/consent/use-has-consent';
import { useConversation } from '@/features/conversation/conversation-data';
import { ConversationPlaceholder } from '@/features/conversation/conversation-placeholder';
import { SubscriptionPrompt } from '@/features/conversation/subscription-prompt';
import { useCurrentPlan } from '@/features/plan/plan-data';
import { navigateBack } from '@/lib/navigate-back';

import { ConsentScreen } from './consent-screen';
import { QuestionsScreen } from './questions-screen';

function CheckIn({ conversationId }: { conversationId: string }): ReactElement {
  const hasConsent = useHasConsent();
  const stage = useConversation(conversationId).data?.stage;
  if (!hasConsent) return <ConsentScreen onDecline={navigateBack} />;
  if (stage === 'done') return <Redirect href="/creating-plan" />;
  return <QuestionsScreen kind="checkIn" conversationId={conversationId} />;
}

export function CheckInScreen(): ReactElement {
  const { data: plan, status, retryQuery } = useCurrentPlan();
  const isSubscribed = useIsSubscribed();

  if (status === 'ready' && plan?.status !== 'finished') return <Redirect href="/plan" />;
  if (plan && isSubscribed) return <CheckIn conversationId={getCheckInConversationId(plan.id)} />;
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      {status === 'ready' ? (
        <SubscriptionPrompt title="Your next ten days need a subscription" />
      ) : (
        <ConversationPlaceholder status={status} onRetry={retryQuery} />
      )}
    </Screen>
  );
}
