import type { SafetyContact } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { ContactFallback } from '@/features/crisis/contact-fallback';
import { useContactLink } from '@/features/crisis/use-contact-link';

interface ContactRowProps {
  contact: SafetyContact;
  onEdit: () => void;
}

export function ContactRow({
  contact: { name, phoneNumber },
  onEdit,
}: ContactRowProps): ReactElement {
  const { openLink, failedLink } = useContactLink();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText selectable variant="caption">
            {phoneNumber}
          </AppText>
        </View>
        <View style={[styles.row, styles.actions]}>
          <IconButton icon="edit" variant="muted" label={`Edit ${name}`} onPress={onEdit} />
          <IconButton
            icon="sms"
            variant="tinted"
            label={`Text ${name}`}
            onPress={() => openLink({ method: 'sms', address: phoneNumber })}
          />
          <IconButton
            icon="phone"
            variant="primary"
            label={`Call ${name}`}
            onPress={() => openLink({ method: 'call', address: phoneNumber })}
          />
        </View>
      </View>
      {failedLink && <ContactFallback link={failedLink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  labels: { flexGrow: 1, maxWidth: '100%' },
  actions: { marginStart: 'auto' },
});
