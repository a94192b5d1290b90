import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { defineSchedule } from '../lib/define-schedule';
import { deleteAccount } from './delete-account';
import { exportData } from './export-data';
import { purgeDeletedAccounts } from './purge-deleted-accounts';
import { syncAccount } from './sync-account';

// The first character excludes `..` and Firestore's reserved `__name__` form.
const PATH_SEGMENT = '[A-Za-z0-9-][\\w:.-]{0,199}';
const DOCUMENT_PATH = `${PATH_SEGMENT}/${PATH_SEGMENT}`;
const CURSOR_PATTERN = new RegExp(`^${DOCUMENT_PATH}(?:/${DOCUMENT_PATH})?$`);

const syncAccountSchema = z.strictObject({
  timezone: z.string().max(64),
  country: z.string().max(8).nullable(),
});
const exportDataSchema = z.strictObject({ cursor: z.string().regex(CURSOR_PATTERN).nullable() });
const deleteAccountSchema = z.strictObject({
  appleAuthorizationCode: z.string().min(1).max(2000).nullable(),
});

interface AccountFunctions {
  syncAccount: Callable<'syncAccount'>;
  exportData: Callable<'exportData'>;
  deleteAccount: Callable<'deleteAccount'>;
  purgeDeletedAccounts: ScheduleFunction;
}

export function createAccountFunctions(getDependencies: DependencyProvider): AccountFunctions {
  return {
    syncAccount: defineCallable(getDependencies, 'syncAccount', syncAccountSchema, syncAccount),
    exportData: defineCallable(getDependencies, 'exportData', exportDataSchema, exportData),
    deleteAccount: defineCallable(
      getDependencies,
      'deleteAccount',
      deleteAccountSchema,
      (context, request, call) => deleteAccount(context, request, call.auth?.rawToken),
    ),
    purgeDeletedAccounts: defineSchedule(
      getDependencies,
      'purgeDeletedAccounts',
      purgeDeletedAccounts,
    ),
  };
}
