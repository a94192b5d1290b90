import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanionAvatar, type CompanionPose } from '@/components/companion-avatar';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { useAssistantIndent } from './bubble-styles';

interface AssistantRowProps {
  pose?: CompanionPose;
  children: ReactNode;
}

/** Puts the companion's avatar beside a bubble, unless the text needs the whole width. */
export function AssistantRow({ pose, children }: AssistantRowProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={[styles.row, { paddingEnd: isLargeText ? SPACING.md : SPACING.xl }]}>
      {!isLargeText && <CompanionAvatar size="tiny" pose={pose} />}
      {children}
    </View>
  );
}

/** Aligns `children` with the bubble of an `AssistantRow`. */
export function AssistantIndent({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ paddingStart: useAssistantIndent() }}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
