import type { CrisisCategory } from '@tendril/domain/records';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { setDeviceRegion } from '../../../../../test/support/device/set-device-region';
import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { pressButton } from '../../../../../test/support/press-button';
import { CrisisSheet } from './crisis-sheet';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

function renderSheet(timeZone: string, category?: CrisisCategory) {
  setDeviceRegion(timeZone, null);
  render(<CrisisSheet category={category} onClose={jest.fn()} />);
}

function queryCallButtons() {
  return screen.queryAllByRole('button', { name: /^Call / });
}

async function chooseCountry(name: string) {
  await pressButton(/change country/);
  fireEvent.changeText(screen.getByLabelText('Search countries'), name);
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('CrisisSheet', () => {
  it.each([
    [/^Call 988,/, 'tel:988'],
    [/^Text 988,/, 'sms:988'],
    [/^Web chat, 988/, 'https://988lifeline.org/chat/'],
    [/^Call 911,/, 'tel:911'],
    [/^Call 1-800-799-7233,/, 'tel:18007997233'],
  ])('opens the button %s as %s', async (name, expectedUrl) => {
    renderSheet('America/Chicago');

    await pressButton(name);

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it.each(['Call or text 988', 'Text HOME to 741741', '911'])(
    'shows "%s" as selectable text',
    (text) => {
      renderSheet('America/Chicago');

      expect(screen.getByText(text, { exact: false })).toHaveProp('selectable', true);
    },
  );

  it('offers to copy the number when the dialer fails', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No dialer'));
    renderSheet('Europe/London');
    await pressButton('Call 116 123, Samaritans');
    await screen.findByText(/dial 116 123 from any phone/);

    await pressButton('Copy number');

    expect(setStringAsync).toHaveBeenCalledWith('116 123');
  });

  it('shows a number with a star as text only', () => {
    renderSheet('America/Santiago');

    expect(screen.getByText(/Dial \*4141/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /4141/ })).toBeNull();
  });

  it.each([
    [undefined, /Samaritans/],
    ['abuse', /Domestic Abuse/],
    ['overdose', /emergency services/],
  ] as const)('for the category %s leads with %s', (category, expectedName) => {
    renderSheet('Europe/London', category);

    expect(queryCallButtons()[0]).toHaveAccessibleName(expectedName);
  });

  it.each(['Asia/Kabul', 'UTC'])('shows no other country’s number in %s', (timeZone) => {
    renderSheet(timeZone);

    expect(screen.getByText('Call your local emergency number.')).toBeVisible();
    expect(queryCallButtons()).toEqual([]);
  });

  it.each(['Asia/Kabul', 'Europe/Copenhagen'])(
    'links to the helpline finder in %s, where no line is always open',
    async (timeZone) => {
      renderSheet(timeZone);

      await userEvent.press(screen.getByRole('link', { name: 'Find a helpline' }));

      expect(openURL).toHaveBeenCalledWith('https://findahelpline.com');
    },
  );

  it('shows the numbers of a chosen country', async () => {
    renderSheet('America/Denver');

    await chooseCountry('Australia');

    expect(screen.getByRole('button', { name: 'Call 000, emergency services' })).toBeVisible();
  });

  it('drops a chosen country when the time zone changes', async () => {
    renderSheet('America/Denver');
    await chooseCountry('Australia');

    setDeviceState({ appState: 'background' });
    setDeviceRegion('Asia/Tokyo', 'US');
    setDeviceState({ appState: 'active' });

    expect(screen.getByRole('button', { name: 'Japan, change country' })).toBeVisible();
  });
});
