import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/screen-list';
import { SPACING } from '@/constants/theme';

import type { JournalItem } from './journal-items';
import { JournalRow } from './journal-row';

// A covered screen can measure each row as 0 high, and FlashList then mounts every row it has.
const PAGE_SIZE = 30;

interface JournalListProps {
  items: JournalItem[];
  header: ReactElement;
}

export function JournalList({ items, header }: JournalListProps): ReactElement {
  const isFocused = useIsFocused();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function addPage(): void {
    if (isFocused && rowCount < items.length) setRowCount(rowCount + PAGE_SIZE);
  }

  return (
    <ScreenList
      data={items.slice(0, rowCount)}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <JournalRow item={item} />
        </View>
      )}
      keyExtractor={(item) => `${item.kind}:${item.id}`}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  row: { paddingBottom: SPACING.md },
});
