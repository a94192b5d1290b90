import { fireEvent } from '@testing-library/react-native';

import type { Tap } from '@/lib/double-tap';

/** Presses as a finger does. `fireEvent.press` alone has no point or time, like a screen reader. */
export function tapAt(element: Parameters<typeof fireEvent>[0], tap: Tap) {
  fireEvent(element, 'pressIn', { nativeEvent: tap });
  fireEvent.press(element);
}
