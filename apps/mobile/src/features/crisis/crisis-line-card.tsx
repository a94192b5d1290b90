import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SPACING, useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';
import type { CrisisLine } from '@/data/crisis-lines';

import { ContactFallback } from './contact-fallback';
import { describeLine, listLineActions } from './line-actions';
import { MAX_LEADING_FONT_SCALE } from './sheet-layout';
import { useContactLink } from './use-contact-link';

/** A longer number needs a whole row of the card, at a regular text size. */
const MAX_SHORT_CODE_LENGTH = 4;

interface CrisisLineCardProps {
  line: CrisisLine;
  /** The first line of the sheet has the one primary button. */
  isPrimary?: boolean;
}

export function CrisisLineCard({ line, isPrimary = false }: CrisisLineCardProps): ReactElement {
  const { openLink, failedLink } = useContactLink();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  // A stacked card has its buttons right under the name, so that Call needs no scrolling.
  const isStacked = isLargeText || (isPrimary && isCompact);
  const { name, chatUrl } = line;
  const actions = listLineActions(line);
  const inlineAction = !isPrimary && !isStacked && actions.length === 1 ? actions[0] : undefined;
  const doNumbersFit =
    (actions.length === 1 && !isLargeText) ||
    actions.every(({ address }) => address.length <= MAX_SHORT_CODE_LENGTH);

  const chatButton = chatUrl && (
    <Button
      label="Web chat"
      aria-label={`Web chat, ${name}`}
      variant="surface"
      size="small"
      onPress={() => openLink({ method: 'web', address: chatUrl })}
    />
  );
  const summary = (
    <View style={styles.summary}>
      <View style={styles.labels}>
        {!isStacked && <AppText variant="bodyStrong">{name}</AppText>}
        <AppText selectable variant="caption">
          {describeLine(line)}
        </AppText>
      </View>
      {!isLargeText && chatButton}
      {inlineAction && (
        <IconButton
          icon={inlineAction.icon}
          variant="tinted"
          label={`${inlineAction.verb} ${inlineAction.address}, ${name}`}
          onPress={() => openLink(inlineAction)}
        />
      )}
    </View>
  );

  return (
    <Card>
      {isStacked ? (
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_LEADING_FONT_SCALE}>
          {name}
        </AppText>
      ) : (
        summary
      )}
      {!inlineAction && actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.method}
              label={doNumbersFit ? `${action.verb} ${action.address}` : action.verb}
              aria-label={`${action.verb} ${action.address}, ${name}`}
              icon={action.icon}
              variant={isPrimary && index === 0 ? 'primary' : 'tinted'}
              size={isPrimary && !isCompact ? 'medium' : 'small'}
              style={styles.action}
              onPress={() => openLink(action)}
            />
          ))}
        </View>
      )}
      {isLargeText && chatButton}
      {isStacked && summary}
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
