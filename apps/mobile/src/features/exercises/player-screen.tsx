import type { Exercise } from '@tendril/domain/exercises/exercise';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

interface PlayerScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  exercise: Exercise;
  subtitle: string;
  onClose: () => void;
}

export function PlayerScreen({
  exercise,
  subtitle,
  onClose,
  ...screenProps
}: PlayerScreenProps): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          onLeadingPress={onClose}
          title={exercise.title}
          subtitle={subtitle}
        />
      }
      {...screenProps}
    />
  );
}
