import { fireEvent, render, screen } from '@testing-library/react-native';

import { ScreenHeader } from './screen-header';

const mockRouter = {
  navigate: jest.fn(),
  canGoBack: jest.fn(),
  back: jest.fn(),
  replace: jest.fn(),
};
jest.mock('expo-router', () => ({
  get router() {
    return mockRouter;
  },
}));

function pressHeaderButton(name: string) {
  render(<ScreenHeader leading="back" />);
  fireEvent.press(screen.getByRole('button', { name }));
}

it('opens the Crisis sheet from "Get help"', () => {
  pressHeaderButton('Get help');

  expect(mockRouter.navigate).toHaveBeenCalledWith({ pathname: '/crisis', params: {} });
});

it('goes back when there is history', () => {
  mockRouter.canGoBack.mockReturnValue(true);

  pressHeaderButton('Back');

  expect(mockRouter.back).toHaveBeenCalledTimes(1);
});

it('goes to the first route when there is no history', () => {
  mockRouter.canGoBack.mockReturnValue(false);

  pressHeaderButton('Back');

  expect(mockRouter.replace).toHaveBeenCalledWith('/start');
});
