import { isValidEmail, normalizeEmail } from '@tendril/domain/sign-in';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';

import { ProviderList } from './provider-list';
import { useRequestCode } from './sign-in-data';
import { SignInHeading } from './sign-in-heading';
import { useSignInAction } from './use-sign-in-action';

export function EmailScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const { isRunning, errorMessage, setErrorMessage, runAction } = useSignInAction(
    async (address: string) => {
      await requestCode(address);
      // During the request, the user can go back or open the Crisis sheet.
      if (!navigation.isFocused()) return;
      router.navigate({ pathname: '/sign-in/code', params: { email: address } });
    },
  );

  function handleChangeText(text: string): void {
    setEmail(text);
    setErrorMessage(null);
  }

  function submitEmail(): void {
    if (!isValidEmail(email)) {
      setErrorMessage('Enter an email address like sam@example.com.');
      return;
    }
    void runAction(normalizeEmail(email));
  }

  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <SignInHeading title="A space that’s just yours" highlight="yours">
        New here or coming back, we’ll email you a code. No password to remember.
      </SignInHeading>
      <TextField
        label="Email address"
        placeholder="Your email"
        value={email}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
      />
      <Button label="Send code" busy={isRunning} disabled={!isOnline} onPress={submitEmail} />
      <ProviderList />
      <View style={styles.legal}>
        <AppText variant="caption" align="center">
          By continuing, you agree to our terms and privacy policy.
        </AppText>
        <View style={styles.links}>
          <Button
            role="link"
            label="Terms"
            variant="plain"
            size="small"
            onPress={() => router.navigate('/terms')}
          />
          <Button
            role="link"
            label="Privacy"
            variant="plain"
            size="small"
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { marginTop: 'auto', paddingTop: SPACING.lg },
  links: { flexDirection: 'row', justifyContent: 'center' },
});
