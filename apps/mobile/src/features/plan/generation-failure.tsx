import type { RefusalReason } from '@tendril/domain/callables';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { StateView } from '@/components/state-view';
import { getRefusalReason } from '@/lib/callable';
import { getFailureMessage } from '@/lib/failure-messages';
import { useAnnouncement } from '@/lib/use-announcement';

const TITLE = 'Your plan didn’t come through';

interface Prerequisite {
  title: string;
  message: string;
  action: { label: string; href: Href };
}

/** The refusals of a next plan that Retry cannot resolve, and where the user resolves each. */
const PREREQUISITES: Partial<Record<RefusalReason, Prerequisite>> = {
  subscriptionRequired: {
    title: 'Your next ten days need a subscription',
    message: 'Everything you’ve grown so far stays in your journal.',
    action: { label: 'See subscriptions', href: '/paywall' },
  },
  consentRequired: {
    title: 'Pip needs your OK first',
    message: 'Your plan is made with AI. You can allow that in Settings.',
    action: { label: 'Open Settings', href: '/settings' },
  },
  wrongState: {
    title: 'Let’s check in first',
    message: 'Three short questions help Pip plan your next ten days.',
    action: { label: 'Start the check-in', href: '/check-in' },
  },
};

interface GenerationFailureProps {
  error: unknown;
  isFirstPlan: boolean;
  onRetry: () => void;
}

export function GenerationFailure({
  error,
  isFirstPlan,
  onRetry,
}: GenerationFailureProps): ReactElement {
  const reason = getRefusalReason(error);
  const prerequisite = reason && !isFirstPlan ? PREREQUISITES[reason] : undefined;
  useAnnouncement(prerequisite?.title ?? TITLE);

  if (prerequisite) {
    const { title, message, action } = prerequisite;
    return (
      <StateView kind="empty" title={title} message={message}>
        <Button label={action.label} onPress={() => router.dismissTo(action.href)} />
      </StateView>
    );
  }
  const message =
    reason === null || reason === 'modelUnavailable'
      ? 'It’s nothing you did, and your answers are saved. Let’s try again.'
      : getFailureMessage(error);
  return <StateView kind="error" title={TITLE} message={message} onRetry={onRetry} />;
}
