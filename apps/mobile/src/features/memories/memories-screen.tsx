import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { useMemories } from './memories-data';
import { MemoriesHeading } from './memories-heading';
import { MemoriesPlaceholder } from './memories-placeholder';
import { MemoryBrowser } from './memory-browser';

export function MemoriesScreen(): ReactElement {
  const { data: memories, status, retryQuery } = useMemories();
  const hasMemories = memories.length > 0;
  return (
    <Screen header={<ScreenHeader leading="back" />} scroll={!hasMemories}>
      {hasMemories ? (
        <MemoryBrowser memories={memories} />
      ) : (
        <>
          <MemoriesHeading />
          <MemoriesPlaceholder status={status} onRetry={retryQuery} />
        </>
      )}
    </Screen>
  );
}
