import { MAX_PINNED_MEMORIES } from '@tendril/domain/limits';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Heading } from '@/components/heading';

export function MemoriesHeading(): ReactElement {
  return (
    <>
      <Heading highlight="remembers">What Pip remembers</Heading>
      <AppText color="textMuted">
        Pin up to {MAX_PINNED_MEMORIES} notes for Pip to always keep in mind. Delete one and Pip
        forgets it.
      </AppText>
    </>
  );
}
