import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalMirror } from '@/features/journal/journal-mirror';
import { DraftCleanup } from '@/features/session/draft-cleanup';

import { useStackOptions } from './use-stack-options';

export function MemberNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <>
      <Stack screenOptions={screenOptions} />
      <JournalMirror />
      <DraftCleanup />
    </>
  );
}
