import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { SPACING, useIsCompactLayout } from '@/constants/theme';

// Raise `AI_CONSENT_VERSION` when the substance of these statements changes.
const STATEMENTS: { icon: IconName; title: string; body: string }[] = [
  {
    icon: 'sparkles',
    title: 'Pip is an AI',
    body: 'Not a person or a therapist, and it can get things wrong.',
  },
  {
    icon: 'chat',
    title: 'What goes to our AI provider',
    body: 'Your name, messages, exercise answers, recordings and what Pip remembers: to reply, make your plan and notice if you may be in danger.',
  },
  {
    icon: 'lock',
    title: 'What never does',
    body: 'Your email address and your safety plan. You can withdraw your OK in Settings at any time.',
  },
];

export function ConsentDetails(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.list}>
      {STATEMENTS.map(({ icon, title, body }) => (
        <View key={title} style={styles.row}>
          {!isCompact && <IconBadge icon={icon} size="small" />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted">{body}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
