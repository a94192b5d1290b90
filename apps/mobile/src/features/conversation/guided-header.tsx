import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/screen-header';
import { StepProgress } from '@/components/step-progress';
import { GUTTER, SPACING, useIsCompactLayout } from '@/constants/theme';

const AI_NOTE = 'Pip\u00A0is\u00A0an\u00A0AI';

interface GuidedHeaderProps {
  title: string;
  /** Replaces `title` in a compact layout. */
  subtitle: string;
  stepNumber: number;
  stepCount: number;
  /** Defaults to going back. */
  onClose?: () => void;
}

/** The header of a scripted conversation. It always says that the companion is an AI. */
export function GuidedHeader({
  title,
  subtitle,
  onClose,
  ...progress
}: GuidedHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <ScreenHeader
        leading="close"
        onLeadingPress={onClose}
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
