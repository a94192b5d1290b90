import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { RADII, SIZES, SPACING, useIsLargeTextLayout } from '@/constants/theme';

const SHORTCUTS = [
  { label: 'Plan', icon: 'calendar', href: '/plan' },
  { label: 'Exercises', icon: 'wind', href: '/exercises' },
  { label: 'Journal', icon: 'book', href: '/journal' },
] as const;

export function ShortcutTiles(): ReactElement {
  const isLargeText = useIsLargeTextLayout();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Card
          key={href}
          aria-label={label}
          direction={isLargeText ? 'row' : 'column'}
          onPress={() => router.navigate(href)}
          style={isLargeText ? styles.wideTile : styles.tile}
        >
          <Icon name={icon} />
          <AppText variant="captionStrong">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  wideTile: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm, borderRadius: RADII.md },
});
