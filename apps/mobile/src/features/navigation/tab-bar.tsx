import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
} from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'chat', label: 'Chat', icon: 'chat' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
