import { useEffect, useEffectEvent } from 'react';

import { addReconnectListener } from './connectivity';

/** Calls `listener` each time the connection returns. It is not called at mount. */
export function useReconnect(listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(
    () =>
      addReconnectListener(() => {
        callListener();
      }),
    [],
  );
}
