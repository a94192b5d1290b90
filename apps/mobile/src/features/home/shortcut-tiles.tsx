import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { RADII, SPACING } from '@/constants/theme';

const SHORTCUTS = [
  { label: 'Plan', icon: 'calendar', href: '/plan' },
  { label: 'Exercises', icon: 'wind', href: '/exercises' },
  { label: 'Journal', icon: 'book', href: '/journal' },
] as const;

export function ShortcutTiles(): ReactElement {
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Card
          key={href}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={styles.tile}
        >
          <Icon name={icon} />
          <AppText variant="captionStrong">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
});
