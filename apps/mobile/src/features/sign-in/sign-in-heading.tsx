import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';

interface SignInHeadingProps {
  title: string;
  highlight: string;
  /** The text under the title. */
  children: ReactNode;
}

/** A compact layout drops the drawing, so that the field stays above the keyboard. */
export function SignInHeading({ title, highlight, children }: SignInHeadingProps): ReactElement {
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();

  return (
    <>
      {isCompact ? (
        <Heading variant="title" highlight={highlight}>
          {title}
        </Heading>
      ) : (
        <Card variant="ruled" direction="row" style={styles.card}>
          <Heading variant="headline" highlight={highlight} style={styles.title}>
            {title}
          </Heading>
          <CompanionAvatar size="large" pose={isOnline ? 'idle' : 'sleeping'} />
        </Card>
      )}
      <AppText color="textMuted">{children}</AppText>
      {!isOnline && (
        <Notice
          kind="offline"
          title="You’re offline"
          message="Connect to sign in. “Get help” still works."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingStart: SPACING.xl },
  title: { flex: 1 },
});
