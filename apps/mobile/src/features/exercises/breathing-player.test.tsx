import { BOX_BREATHING, LONG_EXHALE } from '@tendril/domain/exercises/breathing-exercises';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { speakText, stopSpeaking } from '@/lib/speech';

import { advanceSeconds } from '../../../../../test/support/advance-seconds';
import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { BreathingPlayer } from './breathing-player';
import { LEAD_IN_MS } from './use-breath-clock';

const mockWakeLock = { isHeld: false };

jest.mock('@/lib/haptics');
jest.mock('@/lib/speech');
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []),
}));

const onComplete = jest.fn();

function buildPlayer(exercise = LONG_EXHALE) {
  return <BreathingPlayer exercise={exercise} onComplete={onComplete} onClose={jest.fn()} />;
}

function startBreathing(exercise = LONG_EXHALE) {
  render(buildPlayer(exercise));
  advanceSeconds(LEAD_IN_MS / 1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

afterEach(() => {
  jest.useRealTimers();
});

it('shows the phase and the breath for the elapsed time', () => {
  startBreathing();

  advanceSeconds(34);

  expect(screen.getByText('Breath 4 of 12')).toBeOnTheScreen();
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

it.each([
  [123, 0],
  [124, 1],
  [200, 1],
])('after %i s of box breathing has completed %i times', (secondCount, expectedCallCount) => {
  startBreathing(BOX_BREATHING);

  advanceSeconds(secondCount);

  expect(onComplete).toHaveBeenCalledTimes(expectedCallCount);
});

it('goes from the inhale to the exhale of the same breath when holds are skipped', () => {
  startBreathing(BOX_BREATHING);
  advanceSeconds(20);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Skip the holds' }));
  advanceSeconds(4);

  expect(screen.getByText('Breath 2 of 8')).toBeOnTheScreen();
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

describe('pausing', () => {
  it('pauses in the background', () => {
    startBreathing();

    setDeviceState({ appState: 'background' });
    advanceSeconds(200);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(onComplete).not.toHaveBeenCalled();
  });

  it('pauses when another screen covers it', () => {
    startBreathing();

    jest.mocked(useIsFocused).mockReturnValue(false);
    screen.rerender(buildPlayer());

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes at the inhale of the interrupted breath', () => {
    startBreathing();
    advanceSeconds(17);
    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    advanceSeconds(60);

    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    advanceSeconds(3);

    expect(screen.getByText('Breath 2 of 12')).toBeOnTheScreen();
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it('keeps the screen awake only until it is paused', () => {
    startBreathing();
    expect(mockWakeLock.isHeld).toBe(true);

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));

    expect(mockWakeLock.isHeld).toBe(false);
  });
});

describe('cues', () => {
  it('plays different haptics for the inhale and the exhale', () => {
    startBreathing();

    advanceSeconds(4);

    expect(jest.mocked(playHaptic).mock.calls).toEqual([['medium'], ['soft']]);
  });

  it('plays no haptics with vibration off', () => {
    render(buildPlayer());

    fireEvent.press(screen.getByRole('switch', { name: 'Vibration' }));
    advanceSeconds(20);

    expect(playHaptic).not.toHaveBeenCalled();
  });

  it('announces each phase to the screen reader', () => {
    startBreathing(BOX_BREATHING);

    advanceSeconds(12);

    const announcements = jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls.flat();
    expect(announcements).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Rest']);
  });

  it('speaks only after spoken cues are switched on', () => {
    startBreathing();
    advanceSeconds(4);

    fireEvent.press(screen.getByRole('switch', { name: 'Spoken cues' }));
    advanceSeconds(6);

    expect(jest.mocked(speakText).mock.calls).toEqual([['Breathe out'], ['Breathe in']]);
  });

  it('stops speaking when it is closed', () => {
    startBreathing();
    fireEvent.press(screen.getByRole('switch', { name: 'Spoken cues' }));

    screen.unmount();

    expect(stopSpeaking).toHaveBeenCalledTimes(1);
  });
});
