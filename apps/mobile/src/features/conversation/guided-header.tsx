import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/screen-header';
import { StepProgress } from '@/components/step-progress';
import { GUTTER, SPACING, useIsCompactLayout } from '@/constants/theme';

const AI_NOTE = 'Pip\u00A0is\u00A0an\u00A0AI';

interface GuidedHeaderProps {
  leading: 'avatar' | 'close';
  title: string;
  /** Replaces `title` in a compact layout. */
  subtitle: string;
  stepNumber: number;
  stepCount: number;
}

/** The header of a scripted conversation. It always says that the companion is an AI. */
export function GuidedHeader({
  leading,
  title,
  subtitle,
  ...progress
}: GuidedHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <ScreenHeader
        leading={leading}
        title={isCompact ? subtitle : title}
        subtitle={isCompact ? AI_NOTE : `${subtitle} · ${AI_NOTE}`}
      />
      <View style={styles.progress}>
        <StepProgress {...progress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
