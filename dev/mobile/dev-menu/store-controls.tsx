import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';

import type { FakeBilling, FakePurchaseOutcome, FakeStoreState } from '../fake-billing';

interface StoreControlsProps {
  billing: FakeBilling;
  onClose: () => void;
}

export function StoreControls({ billing, onClose }: StoreControlsProps): ReactElement {
  function setStoreState(state: FakeStoreState): void {
    billing.setStoreState(state);
    onClose();
  }

  function setNextPurchase(outcome: FakePurchaseOutcome): void {
    billing.setNextOutcome(outcome);
    onClose();
  }

  return (
    <>
      <SectionLabel>The store</SectionLabel>
      <ListGroup>
        <ListRow label="Offers three plans" onPress={() => setStoreState('available')} />
        <ListRow label="Has no plans, as in a release" onPress={() => setStoreState('empty')} />
        <ListRow label="Never answers" onPress={() => setStoreState('stalled')} />
        <ListRow label="Is down" onPress={() => setStoreState('failing')} />
      </ListGroup>

      <SectionLabel>The next purchase</SectionLabel>
      <ListGroup>
        <ListRow label="Stays pending" onPress={() => setNextPurchase('pending')} />
        <ListRow label="Is cancelled" onPress={() => setNextPurchase('cancelled')} />
        <ListRow label="Fails" onPress={() => setNextPurchase('failed')} />
      </ListGroup>
    </>
  );
}
