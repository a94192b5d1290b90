import type { CallableRequest } from '@tendril/domain/callables';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';
import { getFailureMessage } from '@/lib/failure-messages';

import { ConversationPlaceholder } from './conversation-placeholder';

interface ConversationStarterProps {
  request: CallableRequest<'startConversation'>;
}

/** The empty state of a guided conversation: it has the server write the opening messages. */
export function ConversationStarter({ request }: ConversationStarterProps): ReactElement {
  const startConversation = useCallable('startConversation');
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();
  const onlineStatus = errorMessage === undefined ? 'loading' : 'error';
  const status = isOnline ? onlineStatus : 'offline';

  const requestStart = useEffectEvent(() => {
    startConversation(request).catch((error: unknown) => {
      setErrorMessage(getFailureMessage(error));
    });
  });
  useEffect(() => {
    if (status === 'loading') requestStart();
  }, [status]);

  return (
    <ConversationPlaceholder
      status={status}
      errorMessage={errorMessage}
      onRetry={() => {
        setErrorMessage(undefined);
      }}
    />
  );
}
