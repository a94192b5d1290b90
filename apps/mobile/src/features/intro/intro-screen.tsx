import { INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import type { ReactElement } from 'react';

import { openAccount } from '@/features/account/open-account';
import { useHasConsent } from '@/features/conversation/consent/use-has-consent';

import { ConsentScreen } from './consent-screen';
import { QuestionsScreen } from './questions-screen';

export function IntroScreen(): ReactElement {
  const hasConsent = useHasConsent();
  return hasConsent ? (
    <QuestionsScreen kind="intro" conversationId={INTRO_CONVERSATION_ID} onClose={openAccount} />
  ) : (
    <ConsentScreen onDecline={openAccount} />
  );
}
