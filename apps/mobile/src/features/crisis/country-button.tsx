import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';

const UNKNOWN_COUNTRY_LABEL = 'Choose your country';

interface CountryButtonProps {
  countryName: string | null;
  onPress: () => void;
}

/** Sits in a fixed header, so unlike a `Chip` it limits the size and lines of its label. */
export function CountryButton({ countryName, onPress }: CountryButtonProps): ReactElement {
  return (
    <Card
      direction="row"
      aria-label={countryName ? `${countryName}, change country` : UNKNOWN_COUNTRY_LABEL}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="globe" color="text" size="small" />
      <AppText
        variant="labelSmall"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {countryName ?? UNKNOWN_COUNTRY_LABEL}
      </AppText>
      <Icon name="chevronDown" color="text" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
