import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useIsLargeTextLayout } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';

const APPEARANCES = {
  info: { variant: 'plain', icon: 'info', iconColor: 'primary' },
  offline: { variant: 'tinted', icon: 'offline', iconColor: 'primary' },
  error: { variant: 'danger', icon: 'error', iconColor: 'danger' },
  success: { variant: 'success', icon: 'checkCircle', iconColor: 'success' },
} as const;

interface NoticeProps {
  kind?: keyof typeof APPEARANCES;
  title?: string;
  message: string;
  /** A small button under the message. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', title, message, children }: NoticeProps): ReactElement {
  const { variant, icon, iconColor } = APPEARANCES[kind];
  const isLargeText = useIsLargeTextLayout();
  const isError = kind === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <Card variant={variant} direction="row" style={styles.card}>
      {!isLargeText && <Icon name={icon} color={iconColor} />}
      <View style={styles.content}>
        {title ? <AppText variant="labelSmall">{title}</AppText> : null}
        <AppText
          role={isError ? 'alert' : undefined}
          variant="caption"
          color={isError ? 'text' : 'textMuted'}
        >
          {message}
        </AppText>
        {children ? <View style={styles.action}>{children}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', paddingVertical: SPACING.md, borderRadius: RADII.md },
  content: { flex: 1, alignSelf: 'center', gap: SPACING.xxs },
  action: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
