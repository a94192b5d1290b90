import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './time-picker';

interface PickerProps {
  mode: string;
  value: Date;
  onValueChange: (event: object, date: Date) => void;
}

const mockRenderPicker = jest.fn<null, [PickerProps]>();
const mockOpenDialog = jest.fn<null, [PickerProps]>();
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: PickerProps) => mockRenderPicker(props),
  DateTimePickerAndroid: { open: (props: PickerProps) => mockOpenDialog(props) },
}));

const EXPECTED_PROPS = { mode: 'time', value: new Date(2024, 0, 10, 20, 30) };
const PICKED_DATE = new Date(2024, 0, 10, 7, 5);

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('reads the time from an inline picker on iOS', () => {
  const onChange = jest.fn();
  render(<TimePicker reminderTime="20:30" onChange={onChange} />);

  mockRenderPicker.mock.lastCall?.[0].onValueChange({}, PICKED_DATE);

  expect(mockRenderPicker).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_PROPS));
  expect(onChange).toHaveBeenCalledWith('07:05');
});

it('reads the time from a dialog on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  render(<TimePicker reminderTime="20:30" onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Choose a time' }));
  mockOpenDialog.mock.lastCall?.[0].onValueChange({}, PICKED_DATE);

  expect(mockOpenDialog).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_PROPS));
  expect(onChange).toHaveBeenCalledWith('07:05');
});
