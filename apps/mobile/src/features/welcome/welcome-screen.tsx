import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Checkbox } from '@/components/checkbox';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompactLayout } from '@/constants/theme';

import { setDisclaimerAccepted, useDisclaimerState } from './disclaimer-state';
import { WelcomeIllustration } from './welcome-illustration';

export function WelcomeScreen(): ReactElement {
  const isAccepted = useDisclaimerState((state) => state.isAccepted);
  const isCompact = useIsCompactLayout();

  // The screen unmounts at sign-in. The next user of this phone must accept again.
  useEffect(() => () => setDisclaimerAccepted(false), []);

  return (
    <Screen
      header={
        <ScreenHeader>
          <AppText variant="title">
            tendril
            <AppText variant="title" color="success">
              .
            </AppText>
          </AppText>
        </ScreenHeader>
      }
      footer={
        <>
          <Checkbox label="I understand" checked={isAccepted} onChange={setDisclaimerAccepted} />
          <Button
            label="Continue"
            disabled={!isAccepted}
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <WelcomeIllustration />
      <Heading variant={isCompact ? 'title' : 'display'} highlight="lighter">
        Ten days to feel a little lighter.
      </Heading>
      <AppText color="textMuted">
        Come as you are. Pip, your AI companion, listens first and then makes a plan with you.
      </AppText>
      <Notice message="Tendril is a wellness tool, not medical care, diagnosis or therapy, and it is not for crises. If you are in danger, call emergency services or a crisis line." />
    </Screen>
  );
}
