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

export function ConsentScreen({ onDecline }: { onDecline: () => void }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Screen header={<ScreenHeader />} footer={<ConsentButton />} contentStyle={styles.content}>
      <View style={styles.hero}>
        {!isCompact && <CompanionAvatar size="large" pose="happy" />}
        <Heading align="center" highlight="talk">
          Before we talk
        </Heading>
      </View>
      <Card variant="featured">
        <ConsentDetails />
      </Card>
      <View style={styles.links}>
        <Button
          label="Privacy details"
          variant="plain"
          size="small"
          onPress={() => {
            router.navigate('/privacy');
          }}
        />
        <Button label="Not now" variant="plain" size="small" onPress={onDecline} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
  hero: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
