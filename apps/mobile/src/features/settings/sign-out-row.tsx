import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useSignOut } from '@/features/account/use-sign-out';
import { useHasDrafts } from '@/lib/drafts';
import { useConfirmation } from '@/lib/use-confirmation';

const DIALOG_TEXTS = {
  title: 'Sign out?',
  message:
    'Your plan, chats and journal stay in your account. This phone forgets them, and reminders stop.',
  confirmLabel: 'Yes, sign out',
};

const DRAFT_DIALOG_TEXTS = {
  title: 'Some writing isn’t saved yet',
  message:
    'You have unsent words that are only on this phone. Signing out deletes them. To keep them, send or save them while you’re online.',
  confirmLabel: 'Delete them and sign out',
};

export function SignOutRow(): ReactElement {
  const hasDrafts = useHasDrafts();
  const { openDialog, dialogProps } = useConfirmation(useSignOut());
  return (
    <>
      <ListRow icon="signOut" label="Sign out" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        {...(hasDrafts ? DRAFT_DIALOG_TEXTS : DIALOG_TEXTS)}
        destructive={hasDrafts}
        cancelLabel="Stay signed in"
      />
    </>
  );
}
