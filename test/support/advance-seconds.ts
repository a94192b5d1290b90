import { act } from '@testing-library/react-native';

/** Advances fake timers a second at a time, so a timer that an effect sets also fires. */
export function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    act(() => {
      jest.advanceTimersByTime(1000);
    });
  }
}
