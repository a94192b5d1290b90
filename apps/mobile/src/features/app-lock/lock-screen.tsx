import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { showToast } from '@/components/toast';
import { useIsLargeTextLayout } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { unlockApp, useAppLockStore } from './app-lock-store';

export function LockScreen(): ReactElement {
  const { deviceAuthenticator, crashReporter } = useServices();
  const isPromptDue = useAppLockStore((state) => state.autoPrompt === 'due');
  // Under the Crisis sheet no lock screen has the focus, so no prompt covers the sheet.
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeTextLayout();

  function requestUnlock(): void {
    unlockApp(deviceAuthenticator).catch((error: unknown) => {
      crashReporter.reportError('unlockApp', error);
      showToast('Your phone couldn’t check that it’s you. Try again.');
    });
  }
  const requestAutoUnlock = useEffectEvent(requestUnlock);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (isPromptDue && isFocused) requestAutoUnlock();
  }, [isPromptDue, isFocused]);

  // Without this, Back would close the screens that are hidden under the lock.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Unlock" icon="lock" onPress={requestUnlock} />}
      contentStyle={styles.content}
    >
      <CompanionAvatar pose="sleeping" size={isLargeText ? 'medium' : 'xlarge'} />
      <Heading align="center">Tendril is locked</Heading>
      <AppText color="textMuted" align="center">
        Unlock it the way you unlock your phone.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
