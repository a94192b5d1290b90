import type { RefusalReason } from '@tendril/domain/callables';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { StateView } from '@/components/state-view';
import { getRefusalReason } from '@/lib/callable';
import { getFailureMessage } from '@/lib/failure-messages';
import { useAnnouncement } from '@/lib/use-announcement';

const TITLE = 'Your plan didn’t come through';

/** Where the user can remove the cause of a refused next plan. */
const RECOVERY_LINKS: Partial<Record<RefusalReason, { label: string; href: Href }>> = {
  subscriptionRequired: { label: 'See subscriptions', href: '/paywall' },
  consentRequired: { label: 'Open Settings', href: '/settings' },
  wrongState: { label: 'Start the check-in', href: '/check-in' },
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
  const recoveryLink = reason && !isFirstPlan ? RECOVERY_LINKS[reason] : undefined;
  const message =
    reason === null || reason === 'modelUnavailable'
      ? 'It’s nothing you did, and your answers are saved. Let’s try again.'
      : getFailureMessage(error);
  useAnnouncement(TITLE);

  return (
    <StateView kind="error" title={TITLE} message={message} onRetry={onRetry}>
      {recoveryLink && (
        <Button
          label={recoveryLink.label}
          variant="tinted"
          onPress={() => router.dismissTo(recoveryLink.href)}
        />
      )}
    </StateView>
  );
}
