import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { navigateToCrisisRoute } from '@/lib/crisis-route';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface GetHelpButtonProps {
  /** Replaces the navigation to the Crisis sheet where no navigator is mounted. */
  onPress?: () => void;
}

export function GetHelpButton({
  onPress = navigateToCrisisRoute,
}: GetHelpButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label="Get help" onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="phone" color="danger" size="small" />
        <AppText variant="captionStrong" color="danger" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Get help
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget - SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerTint,
  },
}));
