import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import {
  BORDER_WIDTHS,
  createThemedStyles,
  getOffsetShadow,
  RADII,
  SPACING,
} from '@/constants/theme';

import { RuledLines } from './ruled-lines';
import { Touchable, type PressHandler } from './touchable';

interface CardProps extends ViewProps {
  /** At most one card a screen is `featured`. */
  variant?: 'plain' | 'tinted' | 'ruled' | 'featured' | 'danger' | 'success';
  /** `row` lays the children side by side, centered vertically. */
  direction?: 'column' | 'row';
  /** Makes the whole card one button. */
  onPress?: PressHandler;
  disabled?: boolean;
}

export function Card({
  variant = 'plain',
  direction = 'column',
  onPress,
  disabled,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], styles[direction], style];
  const content = (
    <>
      {variant === 'ruled' && <RuledLines />}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...viewProps}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.lg },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  plain: {
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.surfaceTinted },
  ruled: { backgroundColor: colors.surfaceTinted, overflow: 'hidden' },
  featured: {
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: getOffsetShadow(colors.highlight),
  },
  danger: { backgroundColor: colors.dangerTint },
  success: { backgroundColor: colors.successTint },
}));
