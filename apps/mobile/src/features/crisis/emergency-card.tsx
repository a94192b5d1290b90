import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { ContactFallback } from './contact-fallback';
import { MAX_LEADING_FONT_SCALE } from './sheet-layout';
import { useContactLink } from './use-contact-link';

export function EmergencyCard({
  emergencyNumber,
}: {
  emergencyNumber: string | null;
}): ReactElement {
  const { openLink, failedLink } = useContactLink();
  const isLargeText = useIsLargeTextLayout();

  return (
    <Card variant="danger">
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_LEADING_FONT_SCALE}>
            In danger right now?
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_LEADING_FONT_SCALE}>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  column: { gap: SPACING.xs },
  labels: { flexShrink: 1 },
});
