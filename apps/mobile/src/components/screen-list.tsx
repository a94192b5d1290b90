import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/theme';

import { Hairline } from './hairline';
import { ListCell } from './list-cell';

// FlashList would otherwise scroll after a row that has moved, and hide a new first row.
const SCROLL_ANCHORING = { disabled: true };

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle' | 'onScroll'>;

/**
 * A long list that ends a `Screen` with `scroll={false}`. It has the gutters, and scrolls under the
 * home indicator or the screen's footer.
 */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.fill, { marginBottom: -insets.bottom }]}>
      {isScrolled && <Hairline />}
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: SPACING.lg + insets.bottom,
        }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
