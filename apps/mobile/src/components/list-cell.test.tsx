import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ListCell } from './list-cell';

function createList(items: string[]) {
  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it('ignores a layout event that arrives after its item was removed', () => {
  jest.useFakeTimers();
  render(createList(['a', 'b', 'c']));
  const cells = screen.UNSAFE_getAllByType(View).filter((view) => view.props.index === 2);
  const [reportLayout] = cells.map((cell) => cell.props.onLayout);

  screen.rerender(createList(['a']));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
