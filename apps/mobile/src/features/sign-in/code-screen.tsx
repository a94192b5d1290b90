import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';
import { isValidCode, isValidEmail, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tendril/domain/sign-in';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsOnline } from '@/lib/connectivity';

import { CodeField } from './code-field';
import { parseCodeInput } from './parse-code-input';
import { ResendButton } from './resend-button';
import { useSignInWithCode } from './sign-in-data';
import { SignInHeading } from './sign-in-heading';
import { useSignInAction } from './use-sign-in-action';

const LENGTH_ERROR_MESSAGE = `The code has ${SIGN_IN_CODE_LENGTH} digits. Try again.`;

export function CodeScreen(): ReactElement {
  const email = String(useLocalSearchParams().email);
  const [code, setCode] = useState('');
  const isOnline = useIsOnline();
  const signInWithCode = useSignInWithCode();
  const { isRunning, errorMessage, setErrorMessage, runAction } = useSignInAction(signInWithCode);

  function submitCode(submittedCode: string): void {
    if (isValidCode(submittedCode)) void runAction(email, submittedCode);
    else setErrorMessage(LENGTH_ERROR_MESSAGE);
  }

  function handleChangeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (nextCode === null) {
      setErrorMessage(LENGTH_ERROR_MESSAGE);
    } else if (nextCode !== code) {
      setCode(nextCode);
      setErrorMessage(null);
      if (isValidCode(nextCode)) submitCode(nextCode);
    }
  }

  if (!isValidEmail(email)) return <Redirect href="/sign-in" />;
  // With a zero-width space, a long address wraps before its "@" and not inside the domain.
  const wrappableEmail = email.replace('@', '\u200B@');
  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <SignInHeading title="Check your inbox" highlight="inbox">
        We sent a code to <AppText variant="bodyStrong">{wrappableEmail}</AppText>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </SignInHeading>
      <CodeField code={code} error={errorMessage} onChangeText={handleChangeText} />
      <Button
        label="Sign in"
        busy={isRunning}
        disabled={!isOnline}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} onResent={() => handleChangeText('')} />
    </Screen>
  );
}
