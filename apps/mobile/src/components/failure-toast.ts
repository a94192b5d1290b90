import { getFailureMessage } from '@/lib/failure-messages';

import { showToast } from './toast';

export function showFailureToast(error: unknown): void {
  showToast(getFailureMessage(error));
}
