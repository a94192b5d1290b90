import { render, screen, userEvent } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useLocalCrisisAt } from '@/features/crisis/local-crisis';
import { watchConnectivity } from '@/lib/connectivity';

import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { AdBanner } from './ad-banner';

const mockUseProfile = jest.fn<object, []>();
const mockUseAds = jest.fn<object, []>();
jest.mock('@/features/account/profile-data', () => ({ useProfile: () => mockUseProfile() }));
jest.mock('@/features/crisis/local-crisis', () => ({ useLocalCrisisAt: jest.fn(() => null) }));
jest.mock('./ads-data', () => ({ useAds: () => mockUseAds() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const NOW = new Date();
const FREE_PROFILE = { isSubscriber: false, subscriptionExpiresAt: null, lastCrisisAt: null };
const OPERATOR_AD = { id: 'tea', title: 'Tea', body: 'Loose leaf', url: 'https://example.com/tea' };

watchConnectivity();

function renderBanner({ profile = {}, isSynced = true, ads = [OPERATOR_AD] } = {}) {
  mockUseProfile.mockReturnValue({ data: { ...FREE_PROFILE, ...profile }, isSynced });
  mockUseAds.mockReturnValue({ data: ads, status: 'ready' });
  render(<AdBanner />);
}

it('opens the link of a labeled operator ad', async () => {
  renderBanner();

  await userEvent.press(screen.getByRole('link', { name: 'Ad: Tea. Loose leaf' }));

  expect(openURL).toHaveBeenCalledWith(OPERATOR_AD.url);
});

it('opens the Paywall from the bundled ad when the operator has none', async () => {
  renderBanner({ ads: [] });

  await userEvent.press(screen.getByRole('link', { name: /^Ad: Keep growing/ }));

  expect(router.navigate).toHaveBeenCalledWith('/paywall');
});

it.each([
  ['25 hours after a crisis', { lastCrisisAt: addHours(NOW, -25) }],
  ['after expiry', { isSubscriber: true, subscriptionExpiresAt: addHours(NOW, -1) }],
])('shows an ad %s', (_description, profile) => {
  renderBanner({ profile });

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it.each([
  ['23 hours after a crisis', { lastCrisisAt: addHours(NOW, -23) }],
  ['to a subscriber', { isSubscriber: true, subscriptionExpiresAt: addHours(NOW, 1) }],
])('shows no ad %s', (_description, profile) => {
  renderBanner({ profile });

  expect(screen.queryByText('Ad')).toBeNull();
});

it('shows no ad after a crisis that only the phone detected', () => {
  jest.mocked(useLocalCrisisAt).mockReturnValueOnce(addHours(NOW, -1));
  renderBanner();

  expect(screen.queryByText('Ad')).toBeNull();
});

it('shows no ad before the server confirms the profile', () => {
  renderBanner({ isSynced: false });

  expect(screen.queryByText('Ad')).toBeNull();
});

it('shows no ad offline', () => {
  setDeviceState({ isConnected: false });
  renderBanner();

  expect(screen.queryByText('Ad')).toBeNull();
});
