import type { Memory } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { RADII, SPACING, useIsCompactLayout } from '@/constants/theme';
import { useServerNow } from '@/features/account/server-clock';
import { useIsOnline } from '@/lib/connectivity';

import { describeMemorySource } from './describe-memory-source';

interface MemoryCardProps {
  memory: Memory;
  onTogglePin: (memory: Memory) => Promise<void>;
  onDelete: (memory: Memory) => void;
}

export function MemoryCard({ memory, onTogglePin, onDelete }: MemoryCardProps): ReactElement {
  const now = useServerNow();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {isCompact && <AppText style={styles.fullWidthFact}>{memory.fact}</AppText>}
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          {!isCompact && <AppText>{memory.fact}</AppText>}
          <AppText variant="caption">{describeMemorySource(memory, now)}</AppText>
        </View>
        <IconButton
          icon="pin"
          size="small"
          variant={memory.isPinned ? 'highlight' : 'muted'}
          label={`${memory.isPinned ? 'Unpin' : 'Pin'}: ${memory.fact}`}
          disabled={!isOnline}
          onPress={() => onTogglePin(memory)}
        />
        <IconButton
          icon="trash"
          size="small"
          variant="muted"
          label={`Delete: ${memory.fact}`}
          disabled={!isOnline}
          onPress={() => onDelete(memory)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.md,
  },
  compactCard: { paddingBottom: SPACING.xs },
  fullWidthFact: { paddingEnd: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: SPACING.xxs },
});
