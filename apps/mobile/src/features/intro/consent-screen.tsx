import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { ConsentButton } from '@/features/conversation/consent/consent-button';
import { ConsentDetails } from '@/features/conversation/consent/consent-details';

/** The consent button follows the statements, so it cannot be pressed before they are visible. */
export function ConsentScreen({ onDecline }: { onDecline: () => void }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Screen header={<ScreenHeader leading="close" onLeadingPress={onDecline} />}>
      <View style={styles.hero}>
        {!isCompact && <CompanionAvatar size="large" pose="happy" />}
        <Heading align="center" highlight="talk">
          Before we talk
        </Heading>
      </View>
      <Card variant="featured">
        <ConsentDetails />
      </Card>
      <View style={styles.actions}>
        <ConsentButton />
        <View style={styles.links}>
          <Button
            role="link"
            label="Privacy details"
            variant="plain"
            size="small"
            onPress={() => router.navigate('/privacy')}
          />
          <Button label="Not now" variant="plain" size="small" onPress={onDecline} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
