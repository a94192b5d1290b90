import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/lib/use-announcement';

import type { PurchaseStatus } from './use-purchase';

const NOTICES: Partial<Record<PurchaseStatus, ComponentProps<typeof Notice>>> = {
  pending: { message: 'Your purchase is waiting for approval. Everything opens once it clears.' },
  cancelled: { message: 'Purchase canceled. You haven’t been charged.' },
  nothingToRestore: { message: 'We didn’t find a subscription to restore.' },
  purchaseFailed: {
    kind: 'error',
    message: 'The purchase didn’t go through. If you were charged, tap Restore purchases.',
  },
  checkFailed: {
    kind: 'error',
    message: 'We couldn’t confirm your purchase yet. Tap Restore purchases in a moment.',
  },
  restoreFailed: {
    kind: 'error',
    message: 'We couldn’t check your purchases. Nothing has changed. Please try again.',
  },
};

export function hasPurchaseNotice(status: PurchaseStatus): boolean {
  return status in NOTICES;
}

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement | null {
  const notice = NOTICES[status];
  // `Notice` announces errors by itself.
  useAnnouncement(notice && notice.kind !== 'error' ? notice.message : null);
  return notice ? <Notice {...notice} /> : null;
}
