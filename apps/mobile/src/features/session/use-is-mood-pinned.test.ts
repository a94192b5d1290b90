import type { Conversation } from '@tendril/domain/records';
import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useSessionMood } from '@/features/mood/mood-data';

import { useIsMoodPinned } from './use-is-mood-pinned';

jest.mock('@/features/mood/mood-data', () => ({ useSessionMood: jest.fn() }));

const REGULAR_PHONE = { width: 390, height: 844, scale: 2, fontScale: 1 };
const SMALL_PHONE = { ...REGULAR_PHONE, width: 320, height: 568 };

function getIsPinned({ window = SMALL_PHONE, promptIndex = 0, isRated = false }) {
  Dimensions.set({ window });
  jest.mocked(useSessionMood).mockReturnValue({ before: isRated ? 2 : null, after: null });
  const conversation = { stage: 'prompt', promptIndex } as Conversation;
  return renderHook(() => useIsMoodPinned('day', conversation)).result.current;
}

it.each([
  ['on a small phone', SMALL_PHONE],
  ['on a short phone', { ...REGULAR_PHONE, width: 375, height: 667 }],
  ['with large text', { ...REGULAR_PHONE, fontScale: 2 }],
])('pins the first mood question %s', (_layout, window) => {
  expect(getIsPinned({ window })).toBe(true);
});

it.each([
  ['where it fits', { window: REGULAR_PHONE }],
  ['once it is answered', { isRated: true }],
  ['after the first prompt', { promptIndex: 1 }],
])('leaves the question in the list %s', (_condition, options) => {
  expect(getIsPinned(options)).toBe(false);
});
