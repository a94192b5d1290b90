import { screen, userEvent } from '@testing-library/react-native';

/** For component tests. Acceptance tests have their own, which runs outside `act`. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
