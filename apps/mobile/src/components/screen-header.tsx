import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { navigateBack } from '@/lib/navigate-back';

import { AppText } from './app-text';
import { CompanionAvatar, type CompanionPose } from './companion-avatar';
import { GetHelpButton } from './get-help-button';
import { IconButton } from './icon-button';

const LEADING_LABELS = { back: 'Back', close: 'Close' };

interface ScreenHeaderProps {
  leading?: 'back' | 'close' | 'avatar';
  /** Replaces the default action of Back or Close, which is `navigateBack`. */
  onLeadingPress?: () => void;
  avatarPose?: CompanionPose;
  title?: string;
  subtitle?: string;
  /** Custom content in the title's position, such as a `Heading`. */
  children?: ReactNode;
  /** An extra control before "Get help". */
  action?: ReactNode;
}

export function ScreenHeader({
  leading,
  onLeadingPress = navigateBack,
  avatarPose,
  title,
  subtitle,
  children,
  action,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading === 'avatar' && <CompanionAvatar size="small" pose={avatarPose} />}
      {leading && leading !== 'avatar' && (
        <IconButton
          icon={leading}
          label={LEADING_LABELS[leading]}
          onPress={onLeadingPress}
          style={styles.leadingButton}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {action}
      <GetHelpButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  // Aligns the icon, not its touch target, with the gutter.
  leadingButton: { marginStart: -SPACING.md, marginEnd: -SPACING.sm },
  titles: { flex: 1 },
});
