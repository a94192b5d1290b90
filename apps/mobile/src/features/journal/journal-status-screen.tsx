import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { JournalStatusView } from './journal-status-view';

export function JournalStatusScreen(props: ComponentProps<typeof JournalStatusView>): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <JournalStatusView {...props} />
    </Screen>
  );
}
