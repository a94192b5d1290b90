import type { ReactElement } from 'react';

import { useIsSubscribed } from '@/features/account/profile-data';

import { SubscriptionDetails } from './subscription-details';
import { SubscriptionOffer } from './subscription-offer';
import { usePurchase } from './use-purchase';

export function PaywallScreen(): ReactElement {
  const isSubscribed = useIsSubscribed();
  const purchase = usePurchase();
  if (isSubscribed || purchase.status === 'subscribed') return <SubscriptionDetails />;
  return <SubscriptionOffer purchase={purchase} />;
}
