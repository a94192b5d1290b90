import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import type { CrisisLine } from '@/data/crisis-lines';

import { ContactFallback } from './contact-fallback';
import { describeLine, listLineActions } from './line-actions';
import { useContactLink } from './use-contact-link';

/** Two buttons with longer numbers would not fit side by side. */
const MAX_SHORT_CODE_LENGTH = 4;

interface CrisisLineCardProps {
  line: CrisisLine;
  /** The first line of the sheet has the one primary button. */
  isPrimary?: boolean;
}

export function CrisisLineCard({ line, isPrimary = false }: CrisisLineCardProps): ReactElement {
  const { openLink, failedLink } = useContactLink();
  const isCompact = useIsCompactLayout();
  const { chatUrl } = line;
  const actions = listLineActions(line);
  const inlineAction = !isPrimary && actions.length === 1 ? actions[0] : undefined;
  const doNumbersFit =
    actions.length === 1 || actions.every(({ address }) => address.length <= MAX_SHORT_CODE_LENGTH);

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{line.name}</AppText>
          <AppText selectable variant="caption">
            {describeLine(line)}
          </AppText>
        </View>
        {chatUrl && (
          <Button
            label="Chat"
            aria-label={`Chat online, ${line.name}`}
            variant="surface"
            size="small"
            onPress={() => openLink({ method: 'web', address: chatUrl })}
          />
        )}
        {inlineAction && (
          <IconButton
            icon={inlineAction.icon}
            variant="tinted"
            label={`${inlineAction.verb} ${inlineAction.address}, ${line.name}`}
            onPress={() => openLink(inlineAction)}
          />
        )}
      </View>
      {!inlineAction && actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.method}
              label={doNumbersFit ? `${action.verb} ${action.address}` : action.verb}
              aria-label={`${action.verb} ${action.address}, ${line.name}`}
              icon={action.icon}
              variant={isPrimary && index === 0 ? 'primary' : 'tinted'}
              size={isPrimary && !isCompact ? 'medium' : 'small'}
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
