import { useAccountSyncSchedule } from '@/features/account/use-account-sync-schedule';
import { useFirestoreReconnect } from '@/features/account/use-firestore-reconnect';
import { useMissedExtraction } from '@/features/account/use-missed-extraction';
import { useSignOutOnDeletion } from '@/features/account/use-sign-out-on-deletion';
import { useAppLock } from '@/features/app-lock/use-app-lock';
import { useMissedCrisis } from '@/features/crisis/use-missed-crisis';
import { useEntitlementCheck } from '@/features/paywall/use-entitlement-check';
import { useReminderSync } from '@/features/reminders/use-reminder-sync';
import { useSafetyPlan } from '@/features/safety-plan/safety-plan-data';
import { retryUnstoredDrafts } from '@/lib/drafts';
import { usePendingWriteSync } from '@/lib/pending-writes';
import { useForeground } from '@/lib/use-foreground';

/** Everything that runs for a signed-in user whichever screen is open. */
export function SignedInEffects(): null {
  useAppLock();
  useFirestoreReconnect();
  useAccountSyncSchedule();
  useSignOutOnDeletion();
  useEntitlementCheck();
  usePendingWriteSync();
  useForeground(retryUnstoredDrafts);
  useReminderSync();
  useMissedExtraction();
  useMissedCrisis();
  // Mirrors the safety plan before it is first opened, which may happen offline.
  useSafetyPlan();
  return null;
}
