import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';

import { ContactFallback } from './contact-fallback';
import { useContactLink } from './use-contact-link';

export function EmergencyCard({
  emergencyNumber,
}: {
  emergencyNumber: string | null;
}): ReactElement {
  const { openLink, failedLink } = useContactLink();

  return (
    <Card variant="danger">
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">In danger right now?</AppText>
          <AppText variant="caption">
            {emergencyNumber === null ? 'Call your local emergency number.' : 'Emergency services'}
          </AppText>
        </View>
        {emergencyNumber !== null && (
          <View style={styles.row}>
            <AppText selectable variant="digit" color="danger">
              {emergencyNumber}
            </AppText>
            <IconButton
              icon="phone"
              variant="danger"
              label={`Call ${emergencyNumber}, emergency services`}
              onPress={() => openLink({ method: 'call', address: emergencyNumber })}
            />
          </View>
        )}
      </View>
      {failedLink && <ContactFallback link={failedLink} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1, flexBasis: '45%' },
});
