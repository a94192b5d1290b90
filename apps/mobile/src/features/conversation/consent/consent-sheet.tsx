import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Overlay } from '@/components/overlay';

import { ConsentButton } from './consent-button';
import { ConsentDetails } from './consent-details';

interface ConsentSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Asks again for consent that was withdrawn. */
export function ConsentSheet({ visible, onClose }: ConsentSheetProps): ReactElement {
  return (
    <Overlay visible={visible} title="Turn Pip back on?" onClose={onClose}>
      <ConsentDetails />
      <ConsentButton />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Overlay>
  );
}
