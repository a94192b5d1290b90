import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';

import { ConsentSheet } from '../consent/consent-sheet';

/** Replaces the composer after consent was withdrawn. */
export function ConsentNotice(): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);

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
      <ConsentSheet visible={isReviewing} onClose={() => setIsReviewing(false)} />
    </>
  );
}
