import { fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
