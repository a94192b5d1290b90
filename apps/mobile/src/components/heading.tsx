import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, useIsCompactLayout } from '@/constants/theme';

import { AppText, type AppTextProps } from './app-text';

const COMPACT_VARIANTS = { display: 'headline', headline: 'title', title: 'title' } as const;

// Nested text takes no padding, so narrow no-break spaces widen the highlight.
const HIGHLIGHT_PADDING = '\u202F';
// A phrase of this length fits one line at any text size.
const MAX_UNBROKEN_PHRASE_LENGTH = 10;
const TRAILING_PUNCTUATION_PATTERN = /^[.,!?]+/;

interface HeadingProps extends AppTextProps {
  children: string;
  variant?: 'display' | 'headline' | 'title';
  /** A phrase of `children`, whose last occurrence is highlighted. At most one a screen. */
  highlight?: string;
}

function formatHighlight(phrase: string): string {
  const isUnbroken = phrase.length <= MAX_UNBROKEN_PHRASE_LENGTH;
  const text = isUnbroken ? phrase.replaceAll(' ', '\u00A0') : phrase;
  return HIGHLIGHT_PADDING + text + HIGHLIGHT_PADDING;
}

export function Heading({
  children,
  highlight = '',
  variant = 'display',
  style,
  ...textProps
}: HeadingProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const highlightIndex = highlight ? children.lastIndexOf(highlight) : -1;
  const remainder = children
    .slice(highlightIndex + highlight.length)
    .replace(TRAILING_PUNCTUATION_PATTERN, '');
  const phrase = children.slice(highlightIndex, children.length - remainder.length);

  return (
    <AppText
      role="heading"
      variant={isCompact ? COMPACT_VARIANTS[variant] : variant}
      style={[styles.heading, style]}
      {...textProps}
    >
      {highlightIndex === -1 ? (
        children
      ) : (
        <>
          {children.slice(0, highlightIndex)}
          <Text style={styles.highlight}>{formatHighlight(phrase)}</Text>
          {remainder}
        </>
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { maxWidth: '100%' },
  highlight: { backgroundColor: colors.highlight, color: colors.onHighlight },
}));
