import { parseEntrySections } from '@tendril/domain/exercises/written-answers';
import type { JournalEntry } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';

interface EntryTextProps {
  entry: JournalEntry;
  /** Selectable text takes the presses of a card around it on Android. */
  selectable?: boolean;
}

export function EntryText({ entry, selectable }: EntryTextProps): ReactElement {
  return (
    <View style={styles.sections}>
      {parseEntrySections(entry).map(({ question, answer }, index) => (
        <View key={index} style={styles.section}>
          {question ? (
            <AppText variant="captionStrong" color="primary">
              {question}
            </AppText>
          ) : null}
          <AppText selectable={selectable}>{answer}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  section: { gap: SPACING.xxs },
});
