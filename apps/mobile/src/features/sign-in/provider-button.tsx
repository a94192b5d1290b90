import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { GoogleLogo } from '@/components/illustrations/google-logo';
import { OPACITY, SIZES, useColorSchemeName } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';
import type { IdentityProviderId } from '@/lib/services';

import { useSignInWithProvider } from './sign-in-data';
import { useSignInAction } from './use-sign-in-action';

interface BrandedButtonProps {
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** The system's button, which meets Apple's branding rules. Like Apple sign-in, it is iOS only. */
function AppleButton({ busy, disabled, onPress }: BrandedButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorSchemeName() === 'dark' ? WHITE : BLACK;

  return (
    <AppleAuthenticationButton
      testID="apple-button"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={SIZES.button / 2}
      onPress={onPress}
      style={[styles.apple, (busy || disabled) && styles.disabled]}
    />
  );
}

function GoogleButton(props: BrandedButtonProps): ReactElement {
  return <Button label="Continue with Google" icon={<GoogleLogo />} variant="neutral" {...props} />;
}

export function ProviderButton({ providerId }: { providerId: IdentityProviderId }): ReactElement {
  const isOnline = useIsOnline();
  const signInWithProvider = useSignInWithProvider();
  const { isRunning, errorMessage, runAction } = useSignInAction(signInWithProvider);
  const BrandedButton = providerId === 'apple' ? AppleButton : GoogleButton;

  return (
    <>
      <BrandedButton
        busy={isRunning}
        disabled={!isOnline}
        onPress={() => void runAction(providerId)}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  apple: { width: '100%', height: SIZES.button },
  disabled: { opacity: OPACITY.disabled, pointerEvents: 'none' },
});
