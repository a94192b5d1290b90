import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, useIsCompactLayout } from '@/constants/theme';

import { AppText, type AppTextProps } from './app-text';

const COMPACT_VARIANTS = { display: 'headline', headline: 'title', title: 'title' } as const;

interface HeadingProps extends AppTextProps {
  children: string;
  variant?: 'display' | 'headline' | 'title';
  /** A phrase of `children`, whose last occurrence is highlighted. At most one a screen. */
  highlight?: string;
}

export function Heading({
  children,
  highlight = '',
  variant = 'display',
  ...textProps
}: HeadingProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const highlightIndex = highlight ? children.lastIndexOf(highlight) : -1;

  return (
    <AppText
      role="heading"
      variant={isCompact ? COMPACT_VARIANTS[variant] : variant}
      {...textProps}
    >
      {highlightIndex === -1 ? (
        children
      ) : (
        <>
          {children.slice(0, highlightIndex)}
          <Text style={styles.highlight}>{highlight}</Text>
          {children.slice(highlightIndex + highlight.length)}
        </>
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.highlight, color: colors.onHighlight },
}));
