import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { CrisisLine } from '@/data/crisis-lines';

import { ContactFallback } from './contact-fallback';
import { describeLineHours, describeLineNumbers, listLineActions } from './line-actions';
import { useContactLink } from './use-contact-link';

interface CrisisLineCardProps {
  line: CrisisLine;
  /** The first line of the sheet has the one primary button. */
  isPrimary?: boolean;
}

export function CrisisLineCard({ line, isPrimary = false }: CrisisLineCardProps): ReactElement {
  const { openLink, failedLink } = useContactLink();
  const actions = listLineActions(line);
  const inlineAction = !isPrimary && actions.length === 1 ? actions[0] : undefined;

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{line.name}</AppText>
          <AppText selectable variant="caption" color="text">
            {describeLineNumbers(line)}
          </AppText>
          <AppText variant="caption">{describeLineHours(line)}</AppText>
        </View>
        {inlineAction && (
          <IconButton
            icon={inlineAction.icon}
            variant="tinted"
            label={`${inlineAction.label}, ${line.name}`}
            onPress={() => openLink(inlineAction)}
          />
        )}
      </View>
      {!inlineAction && actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.method}
              label={action.label}
              aria-label={`${action.label}, ${line.name}`}
              icon={action.icon}
              variant={isPrimary && index === 0 ? 'primary' : 'tinted'}
              size={isPrimary && action.method !== 'web' ? 'medium' : 'small'}
              style={styles.action}
              onPress={() => openLink(action)}
            />
          ))}
        </View>
      )}
      {failedLink && <ContactFallback link={failedLink} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
