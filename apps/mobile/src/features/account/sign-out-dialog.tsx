import type { ComponentProps, ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { useHasDrafts } from '@/lib/drafts';

const DIALOG_TEXTS = {
  title: 'Sign out?',
  message:
    'Your plan, chats and journal stay in your account. This phone forgets them, and reminders stop.',
  confirmLabel: 'Yes, sign out',
};

const DRAFT_DIALOG_TEXTS = {
  title: 'You have unsent words',
  message:
    'They’re only on this phone, and signing out deletes them. To keep them, send or save them while you’re online.',
  confirmLabel: 'Delete them and sign out',
};

type SignOutDialogProps = Omit<ComponentProps<typeof ConfirmDialog>, keyof typeof DIALOG_TEXTS>;

export function SignOutDialog(dialogProps: SignOutDialogProps): ReactElement {
  const hasDrafts = useHasDrafts();
  return (
    <ConfirmDialog
      {...dialogProps}
      {...(hasDrafts ? DRAFT_DIALOG_TEXTS : DIALOG_TEXTS)}
      destructive={hasDrafts}
      cancelLabel="Stay signed in"
    />
  );
}
