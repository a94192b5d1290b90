import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BORDER_WIDTHS, createThemedStyles, SPACING } from '@/constants/theme';

import { ProviderButton } from './provider-button';
import { useAvailableProviders } from './sign-in-data';

export function ProviderList(): ReactElement | null {
  const styles = useStyles();
  const providerIds = useAvailableProviders();
  if (providerIds.length === 0) return null;

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption">or</AppText>
        <View style={styles.line} />
      </View>
      {providerIds.map((providerId) => (
        <ProviderButton key={providerId} providerId={providerId} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: SPACING.xs,
  },
  line: { flex: 1, height: BORDER_WIDTHS.thin, backgroundColor: colors.border },
}));
