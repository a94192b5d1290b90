import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { AppLockRow } from '@/features/app-lock/app-lock-row';
import { useMemoryCount } from '@/features/memories/memories-data';

import { ClearChatRow } from './clear-chat-row';
import { ConsentRow } from './consent-row';

export function PrivacySection(): ReactElement {
  const memoryCount = useMemoryCount();
  return (
    <>
      <SectionLabel>Yours to keep or delete</SectionLabel>
      <ListGroup>
        <ListRow
          icon="memory"
          label="What Pip remembers"
          value={memoryCount ? memoryCount.toLocaleString() : undefined}
          onPress={() => router.navigate('/settings/memories')}
        />
        <AppLockRow />
        <ConsentRow />
        <ListRow icon="share" label="Export my data" onPress={() => router.navigate('/export')} />
        <ClearChatRow />
      </ListGroup>
    </>
  );
}
