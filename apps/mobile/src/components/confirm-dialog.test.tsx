import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from './confirm-dialog';
import { OverlayVisibilityContext } from './overlay';

const PROPS = {
  visible: true,
  title: 'Delete this entry?',
  message: 'Its text will be lost.',
  confirmLabel: 'Delete',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

it('cancels on Android Back', () => {
  render(<ConfirmDialog {...PROPS} />);

  fireEvent(screen.getByText(PROPS.message), 'requestClose');

  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
});

it('ignores Android Back while busy', () => {
  render(<ConfirmDialog {...PROPS} busy />);

  fireEvent(screen.getByText(PROPS.message), 'requestClose');

  expect(PROPS.onCancel).not.toHaveBeenCalled();
});

it('is hidden under the app lock', () => {
  render(
    <OverlayVisibilityContext value="hidden">
      <ConfirmDialog {...PROPS} />
    </OverlayVisibilityContext>,
  );

  expect(screen.queryByText(PROPS.message)).not.toBeOnTheScreen();
});
