import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { SPACING, useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';
import { getPromptChips } from '@/data/prompt-chips';
import { getShortName } from '@/features/account/get-short-name';
import { useProfile } from '@/features/account/profile-data';
import type { ComposerControls } from '@/features/conversation/composer/use-composer';

/** The empty state of the Chat tab. */
export function ChatGreeting({ composer }: { composer: ComposerControls }): ReactElement {
  const displayName = useProfile().data?.displayName;
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={styles.container}>
      {!isCompact && <CompanionAvatar size="xlarge" pose="happy" />}
      <Heading variant={isCompact ? 'title' : 'display'} align="center" highlight="mind">
        {`${displayName ? `Hi ${getShortName(displayName)}` : 'Hi there'}.\nWhat’s on your mind?`}
      </Heading>
      {!isLargeText && (
        <AppText variant="handwriting" align="center">
          big, small or messy is all fine
        </AppText>
      )}
      {composer.canSend && (
        <ChipRow
          layout={isLargeText ? 'stack' : 'center'}
          style={[styles.chips, !isLargeText && styles.wide]}
        >
          {getPromptChips('home').map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              onPress={() => {
                composer.sendChip(label);
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  chips: { alignSelf: 'stretch', marginTop: SPACING.xs },
  wide: { marginHorizontal: -SPACING.sm },
});
