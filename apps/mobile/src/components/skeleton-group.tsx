import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface SkeletonGroupProps extends ViewProps {
  /** What the screen reader says, such as "Loading your plan". */
  label: string;
}

export function SkeletonGroup({ label, style, ...viewProps }: SkeletonGroupProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.group, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
