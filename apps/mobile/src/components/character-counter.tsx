import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { FieldError } from './field-error';

const VISIBLE_FROM_RATIO = 0.8;

interface CharacterCounterProps {
  length: number;
  limit: number;
}

/** Nothing while `length` is far from `limit`, then a count, then an error. */
export function CharacterCounter({ length, limit }: CharacterCounterProps): ReactElement | null {
  if (length < limit * VISIBLE_FROM_RATIO) return null;
  const count = `${length.toLocaleString('en')} of ${limit.toLocaleString('en')} characters`;
  if (length > limit) return <FieldError message={`That’s a little too long: ${count}.`} />;
  return (
    <AppText variant="caption" align="right">
      {count}
    </AppText>
  );
}
