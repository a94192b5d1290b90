import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { MAX_BAR_FONT_SCALE, useIsCompactLayout } from '@/constants/theme';

import { DisclaimerCard } from './disclaimer-card';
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
          <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            tendril
            <AppText variant="title" color="success" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              .
            </AppText>
          </AppText>
        </ScreenHeader>
      }
    >
      <WelcomeIllustration />
      <Heading variant={isCompact ? 'title' : 'display'} highlight="lighter">
        Ten days to feel a little lighter.
      </Heading>
      <AppText color="textMuted">
        Come as you are. Pip, your AI companion, listens first and then makes a plan with you.
      </AppText>
      <DisclaimerCard />
      <Button label="Continue" disabled={!isAccepted} onPress={() => router.navigate('/sign-in')} />
    </Screen>
  );
}
