import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { GUTTER, SPACING } from '@/constants/theme';

interface SheetHeaderProps {
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** The header of the pages that "Get help" opens, which therefore do not repeat that button. */
export function SheetHeader({ closeLabel, onClose, children }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" variant="tinted" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
