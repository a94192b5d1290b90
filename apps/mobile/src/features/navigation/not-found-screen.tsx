import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { navigateBack } from '@/lib/navigate-back';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <StateView
        kind="empty"
        title="Nothing grows here"
        message="That link doesn’t lead anywhere in Tendril."
      >
        <Button label="Take me back" onPress={navigateBack} />
      </StateView>
    </Screen>
  );
}
