import { EXERCISES } from '@tendril/domain/exercises/catalog';
import type { ExerciseId, ExerciseType } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Drawing } from '@/components/illustrations/drawing';
import { ILLUSTRATION_COLORS } from '@/constants/theme';

import { EXERCISE_SHAPES } from './exercise-shapes';

const SIDE_LENGTH = 52;

const BACKGROUND_COLORS: Record<ExerciseType, string> = {
  breathing: ILLUSTRATION_COLORS.mint,
  grounding: ILLUSTRATION_COLORS.peach,
  journaling: ILLUSTRATION_COLORS.lilac,
  reframe: ILLUSTRATION_COLORS.sand,
};

export function ExerciseIllustration({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const backgroundColor = BACKGROUND_COLORS[EXERCISES[exerciseId].type];

  return (
    <Drawing size={SIDE_LENGTH} strokeWidth={7}>
      <Rect width={200} height={200} rx={56} fill={backgroundColor} stroke="none" />
      {Object.entries(EXERCISE_SHAPES[exerciseId]).map(([name, [pathData, fill]]) => (
        <Path key={name} d={pathData} fill={fill ? ILLUSTRATION_COLORS[fill] : 'none'} />
      ))}
    </Drawing>
  );
}
