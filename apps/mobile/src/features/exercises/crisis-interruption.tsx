import type { CrisisCategory } from '@tendril/domain/records';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { openCrisisSheet } from '@/features/crisis/open-crisis-sheet';

interface CrisisInterruptionProps {
  category: CrisisCategory;
  onClose: () => void;
  /** The buttons below the one that opens the Crisis sheet. */
  children: ReactNode;
}

/** Replaces a written exercise, whose next question could ask the user to dispute a real danger. */
export function CrisisInterruption({
  category,
  onClose,
  children,
}: CrisisInterruptionProps): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" onLeadingPress={onClose} />}>
      <StateView
        kind="error"
        title="Let’s set the exercise aside"
        message="That sounds really heavy. You deserve a real person with you. Your words are kept."
      >
        <Button label="Talk to someone" icon="phone" onPress={() => openCrisisSheet(category)} />
        {children}
      </StateView>
    </Screen>
  );
}
