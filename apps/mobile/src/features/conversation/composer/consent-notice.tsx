import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useIsLargeTextLayout } from '@/constants/theme';

import { ConsentSheet } from '../consent/consent-sheet';

/** Replaces the composer after consent was withdrawn. */
export function ConsentNotice(): ReactElement {
  const [isReviewing, setIsReviewing] = useState(false);
  const isLargeText = useIsLargeTextLayout();
  const buttonProps = {
    variant: 'tinted',
    size: 'small',
    onPress: () => setIsReviewing(true),
  } as const;

  return (
    <>
      {/* The footer does not scroll, and with large text the notice would fill the screen. */}
      {isLargeText ? (
        <Button label="Turn Pip on" {...buttonProps} />
      ) : (
        <Notice
          title="Pip is switched off"
          message="Pip needs your OK to use AI before it can reply."
        >
          <Button label="Review and turn on" {...buttonProps} />
        </Notice>
      )}
      <ConsentSheet visible={isReviewing} onClose={() => setIsReviewing(false)} />
    </>
  );
}
