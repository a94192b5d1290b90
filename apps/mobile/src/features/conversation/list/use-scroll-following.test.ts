import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useScrollFollowing } from './use-scroll-following';

const LIST_HEIGHT = 500;

function createScrollEvent(offset: number, maxOffset: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 390, height: maxOffset + LIST_HEIGHT },
    layoutMeasurement: { width: 390, height: LIST_HEIGHT },
  };
  return { nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>;
}

it.each([
  ['follows a reader who is at the end', [], 1],
  ['does not pull a reader who has scrolled up', [createScrollEvent(900, 1000)], 0],
  [
    'follows again once the reader is back',
    [createScrollEvent(900, 1000), createScrollEvent(1000, 1000)],
    1,
  ],
  ['keeps following when content grows faster than it scrolls', [createScrollEvent(1040, 1200)], 1],
  [
    'keeps following when content shrinks',
    [createScrollEvent(1040, 1200), createScrollEvent(940, 1100)],
    1,
  ],
])('%s', (_behavior, scrollEvents, expectedScrollCount) => {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useScrollFollowing(scrollToEnd));
  for (const event of [createScrollEvent(1000, 1000), ...scrollEvents]) {
    act(() => result.current.handleScroll(event));
  }

  result.current.handleResize();

  expect(scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
});
