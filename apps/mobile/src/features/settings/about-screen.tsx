import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { SPACING } from '@/constants/theme';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="back" />}>
      <View style={styles.identity}>
        <CompanionAvatar size="large" pose="happy" />
        <Heading>Tendril</Heading>
        <AppText variant="caption">Version {Constants.expoConfig?.version}</AppText>
      </View>
      <SectionLabel>Good to know</SectionLabel>
      <ListGroup>
        <ListRow
          icon="sparkles"
          label="Pip is an AI"
          description="Not a person or a therapist, and it can get things wrong."
        />
        <ListRow
          icon="heart"
          label="A wellness tool"
          description="Tendril is not medical care, diagnosis or therapy."
        />
        <ListRow
          icon="phone"
          label="Not for a crisis"
          description="If you or someone else is in danger, call your emergency number or tap Get help."
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="document" label="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow icon="hand" label="Privacy" onPress={() => router.navigate('/privacy')} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
