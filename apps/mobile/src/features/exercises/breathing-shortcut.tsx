import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';

import { openExercise } from './open-exercise';

export function BreathingShortcut(): ReactElement {
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();

  return (
    <Card
      variant="featured"
      direction="row"
      aria-label="Breathe with Pip"
      accessibilityHint="Starts two minutes of slow breathing"
      onPress={() => openExercise('long-exhale')}
    >
      {!isLargeText && <CompanionAvatar pose="breathing" />}
      <View style={styles.labels}>
        <AppText variant="quote">Breathe with Pip</AppText>
        <AppText variant="caption">Not sure? Start here. It takes two minutes.</AppText>
      </View>
      {isCompact ? (
        <Icon name="chevronRight" color="textMuted" size="small" />
      ) : (
        <IconBadge icon="play" variant="primary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
