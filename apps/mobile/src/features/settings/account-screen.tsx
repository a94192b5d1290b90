import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompactLayout, useIsShortLayout } from '@/constants/theme';
import { navigateBack } from '@/lib/navigate-back';

import { AccountActions } from './account-actions';

/** Offers sign-out and deletion before the first plan, when Settings is not reachable. */
export function AccountScreen(): ReactElement {
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();

  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={<Button label="Keep going" onPress={navigateBack} />}
    >
      <Heading highlight="no rush">There’s no rush</Heading>
      <AppText color="textMuted">You can close Tendril and pick up where you left off.</AppText>
      {!isShort && (
        <Card variant="ruled" style={styles.illustration}>
          <CompanionAvatar size={isCompact ? 'medium' : 'xlarge'} pose="happy" />
          <AppText variant="handwriting" align="center">
            whenever you’re ready
          </AppText>
        </Card>
      )}
      <AccountActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
