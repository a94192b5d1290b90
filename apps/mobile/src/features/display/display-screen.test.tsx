import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palettes';
import { DEFAULT_DISPLAY_PREFERENCES, useDisplayPreferences } from '@/lib/display-preferences';

import { DisplayScreen } from './display-screen';

jest.mock('expo-router', () => ({}));

function getSampleText() {
  return screen.getByText('One small step is plenty.');
}

function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

beforeEach(() => {
  useDisplayPreferences.setState(DEFAULT_DISPLAY_PREFERENCES);
  render(<DisplayScreen />);
});

it('applies the dark appearance at once', () => {
  selectOption('Dark');

  expect(getSampleText()).toHaveStyle({ color: PALETTES.dark.standard.text });
});

it('applies high contrast at once', () => {
  fireEvent.press(screen.getByRole('switch', { name: 'High contrast' }));

  expect(getSampleText()).toHaveStyle({ color: PALETTES.light.highContrast.text });
});

it('enlarges text by 30% at the largest size', () => {
  selectOption('Largest');

  expect(getSampleText()).toHaveStyle({ fontSize: 18 * 1.3 });
});

it('stores a choice on the device', async () => {
  selectOption('Dark');

  expect(await AsyncStorage.getItem('tendril:display-preferences')).toContain(
    '"appearance":"dark"',
  );
});

it('resets every choice', () => {
  selectOption('Dark');
  selectOption('Largest');
  fireEvent.press(screen.getByRole('switch', { name: 'High contrast' }));

  fireEvent.press(screen.getByRole('button', { name: 'Reset to defaults' }));

  expect(useDisplayPreferences.getState()).toEqual(DEFAULT_DISPLAY_PREFERENCES);
});
