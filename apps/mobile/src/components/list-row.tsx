import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZES, SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type PressHandler } from './touchable';

export interface ListRowProps extends Omit<ViewProps, 'children' | 'style'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  label,
  description,
  icon,
  value,
  trailing,
  destructive = false,
  disabled,
  onPress,
  ...viewProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={destructive ? 'danger' : 'primary'} />}
      <View style={styles.labels}>
        <AppText color={destructive ? 'danger' : 'text'}>{label}</AppText>
        {value && isLargeText ? <AppText color="textMuted">{value}</AppText> : null}
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...viewProps}>
      {content}
      {trailing === undefined && <Icon name="chevronRight" color="textMuted" size="small" />}
    </Touchable>
  ) : (
    <View style={styles.row} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
});
