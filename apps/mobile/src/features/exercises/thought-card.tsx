import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';

const MAX_ORIGINAL_LINE_COUNT = 3;

interface ThoughtCardProps {
  kind: 'original' | 'reframed';
  text: string | undefined;
}

/** Renders nothing for a skipped answer. */
export function ThoughtCard({ kind, text = '' }: ThoughtCardProps): ReactElement | null {
  if (text.trim() === '') return null;
  const isOriginal = kind === 'original';

  return (
    <Card accessible variant={isOriginal ? 'tinted' : 'featured'}>
      <AppText variant="caption">{isOriginal ? 'Where you started' : 'Where you got to'}</AppText>
      <AppText
        variant="quote"
        color={isOriginal ? 'textMuted' : 'text'}
        numberOfLines={isOriginal ? MAX_ORIGINAL_LINE_COUNT : undefined}
      >
        “{text.trim()}”
      </AppText>
    </Card>
  );
}
