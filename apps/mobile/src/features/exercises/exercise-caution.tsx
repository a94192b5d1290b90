import type { Exercise } from '@tendril/domain/exercises/exercise';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';

export function ExerciseCaution({ exercise }: { exercise: Exercise }): ReactElement {
  return (
    <AppText variant="caption" align="center">
      {exercise.caution}
    </AppText>
  );
}
