import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { showToast } from '@/components/toast';
import { createThemedStyles, RADII, SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { useAds } from './ads-data';
import { selectAd } from './select-ad';

const SUBSCRIPTION_AD = {
  title: 'Keep growing with Tendril',
  body: 'All ten days, unlimited chat, no ads.',
};

export function AdCard({ now }: { now: Date }): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeTextLayout();
  const ads = useAds();
  if (ads.status === 'loading') return null;

  const operatorAd = selectAd(ads.data, now);
  const { title, body } = operatorAd ?? SUBSCRIPTION_AD;

  async function openAd(): Promise<void> {
    if (!operatorAd) {
      router.navigate('/paywall');
      return;
    }
    await openURL(operatorAd.url).catch(() => {
      showToast('We couldn’t open that link.');
    });
  }

  return (
    <Card
      role="link"
      aria-label={`Ad: ${title}. ${body}`}
      direction={isLargeText ? 'column' : 'row'}
      onPress={openAd}
      style={[styles.card, isLargeText && styles.stacked]}
    >
      <View style={styles.badge}>
        <AppText variant="captionStrong" color="primary">
          Ad
        </AppText>
      </View>
      <View style={!isLargeText && styles.texts}>
        <AppText variant="labelSmall" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={isLargeText ? undefined : 3}>
          {body}
        </AppText>
      </View>
      {!isLargeText && (
        <Icon name={operatorAd ? 'externalLink' : 'chevronRight'} color="textMuted" size="small" />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.sm, borderRadius: RADII.md },
  stacked: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.xs,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
}));
