import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/screen-header';
import { StepProgress } from '@/components/step-progress';
import { GUTTER, SPACING, useIsCompactLayout } from '@/constants/theme';

interface GuidedHeaderProps {
  leading: 'avatar' | 'close';
  title: string;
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
  const hasRoomForLeading = !useIsCompactLayout() || leading === 'close';
  return (
    <>
      <ScreenHeader
        leading={hasRoomForLeading ? leading : undefined}
        title={title}
        subtitle={`${subtitle} · Pip\u00A0is\u00A0an\u00A0AI`}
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
