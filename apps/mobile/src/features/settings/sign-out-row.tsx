import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { SignOutDialog } from '@/features/account/sign-out-dialog';
import { useSignOut } from '@/features/account/use-sign-out';
import { useConfirmation } from '@/lib/use-confirmation';

export function SignOutRow(): ReactElement {
  const { openDialog, dialogProps } = useConfirmation(useSignOut());
  return (
    <>
      <ListRow icon="signOut" label="Sign out" onPress={openDialog} />
      <SignOutDialog {...dialogProps} />
    </>
  );
}
