import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useBackgroundRecords } from '@/features/journal/journal-data';
import { useDraftCleanup } from '@/features/session/use-draft-cleanup';

import { useStackOptions } from './use-stack-options';

/** As a component, it spares the navigator a render at each change of the records. */
function MemberEffects(): null {
  // Also keeps the journal's mirror current while the journal is closed, for offline reading.
  const records = useBackgroundRecords();
  useDraftCleanup(records);
  return null;
}

export function MemberNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <>
      <Stack screenOptions={screenOptions} />
      <MemberEffects />
    </>
  );
}
