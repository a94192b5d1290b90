import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsLargeTextLayout, useIsShortLayout } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { CompanionAvatar, type CompanionPose } from './companion-avatar';
import { Heading } from './heading';
import type { PressHandler } from './touchable';

type StateKind = 'empty' | 'error' | 'offline' | 'success';

const POSES: Record<StateKind, CompanionPose> = {
  empty: 'idle',
  error: 'concerned',
  offline: 'sleeping',
  success: 'happy',
};

interface StateViewProps {
  kind: StateKind;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Adds a Retry button. */
  onRetry?: PressHandler;
  /** Other buttons. */
  children?: ReactNode;
}

/** Fills the space of content that is empty, failed, unavailable or finished. */
export function StateView({
  kind,
  title,
  message,
  onRetry,
  children,
}: StateViewProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const isShort = useIsShortLayout();

  return (
    <View style={[styles.container, isLargeText && styles.fullWidth]}>
      {!isShort && <CompanionAvatar size={isLargeText ? 'medium' : 'large'} pose={POSES[kind]} />}
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>
        {onRetry && <Button label="Retry" icon="retry" onPress={onRetry} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  fullWidth: { paddingHorizontal: 0 },
  actions: { minWidth: '60%', maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.xs },
});
