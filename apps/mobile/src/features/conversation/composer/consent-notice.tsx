import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Overlay } from '@/components/overlay';

import { ConsentButton } from '../consent/consent-button';
import { ConsentDetails } from '../consent/consent-details';

/** Replaces the composer after consent was withdrawn. */
export function ConsentNotice(): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);

  function closeReview(): void {
    setIsReviewing(false);
  }

  return (
    <>
      <Notice
        title="Pip is switched off"
        message="Pip needs your OK to use AI before it can reply."
      >
        <Button
          label="Review and turn on"
          variant="tinted"
          size="small"
          onPress={() => {
            setIsReviewing(true);
          }}
        />
      </Notice>
      <Overlay visible={isReviewing} title="Turn Pip back on?" onClose={closeReview}>
        <ConsentDetails />
        <ConsentButton />
        <Button label="Not now" variant="plain" onPress={closeReview} />
      </Overlay>
    </>
  );
}
