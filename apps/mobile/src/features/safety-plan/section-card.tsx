import { MAX_SAFETY_PLAN_ITEMS } from '@tendril/domain/records';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconBadge } from '@/components/icon-badge';
import { ListGroup } from '@/components/list-group';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { SECTIONS, type SectionName } from './sections';

interface SectionCardProps {
  sectionName: SectionName;
  itemCount: number;
  onAdd: () => void;
  /** One row for each item. */
  children: ReactNode;
}

export function SectionCard({
  sectionName,
  itemCount,
  onAdd,
  children,
}: SectionCardProps): ReactElement {
  const { icon, title, question, addLabel } = SECTIONS[sectionName];
  const isLargeText = useIsLargeTextLayout();

  return (
    <ListGroup>
      <View style={styles.header}>
        {!isLargeText && (
          <IconBadge icon={icon} size="small" variant={itemCount > 0 ? 'highlight' : 'tinted'} />
        )}
        <View style={styles.labels}>
          <AppText role="heading" variant="quote">
            {title}
          </AppText>
          {itemCount === 0 && <AppText variant="caption">{question}</AppText>}
        </View>
      </View>
      {children}
      {itemCount < MAX_SAFETY_PLAN_ITEMS && (
        <Button
          label={addLabel}
          icon="add"
          variant="plain"
          size="small"
          style={styles.addButton}
          onPress={onAdd}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
