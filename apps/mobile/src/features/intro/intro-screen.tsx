import { INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import type { ReactElement } from 'react';

import { useSignOut } from '@/features/account/use-sign-out';
import { useHasConsent } from '@/features/conversation/consent/use-has-consent';

import { ConsentScreen } from './consent-screen';
import { QuestionsScreen } from './questions-screen';

export function IntroScreen(): ReactElement {
  const hasConsent = useHasConsent();
  const signOut = useSignOut();
  return hasConsent ? (
    <QuestionsScreen kind="intro" conversationId={INTRO_CONVERSATION_ID} />
  ) : (
    <ConsentScreen declineLabel="Sign out" onDecline={signOut} />
  );
}
