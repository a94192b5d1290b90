import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

import { SignOutRow } from './sign-out-row';

export function AccountActions(): ReactElement {
  return (
    <ListGroup>
      <SignOutRow />
      <ListRow
        destructive
        icon="trash"
        label="Delete account"
        onPress={() => router.navigate('/delete-account')}
      />
    </ListGroup>
  );
}
