import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { watchConnectivity } from '@/lib/connectivity';

import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { pressButton } from '../../../../../test/support/press-button';
import { renderWithServices } from '../../../../../test/support/render-with-services';
import { PaywallScreen } from './paywall-screen';
import { PLANS_TIMEOUT_MS } from './use-billing-plans';

let mockSubscription: object | null = null;
jest.mock('@/features/account/profile-data', () => ({
  useIsSubscribed: () => mockSubscription !== null,
  useProfile: () => ({ data: mockSubscription }),
}));

const ENTITLEMENT = { isSubscriber: true, planId: 'monthly', expiresAtMs: 1000 } as const;
const SUBSCRIBE_BUTTON = { name: /^Subscribe for/ };

let services = createFakeDeviceServices();
watchConnectivity();

beforeEach(() => {
  services = createFakeDeviceServices();
  mockSubscription = null;
});

afterEach(() => {
  jest.useRealTimers();
});

function renderPaywall() {
  renderWithServices(<PaywallScreen />, services);
}

describe('plans', () => {
  it('shows a skeleton until the three plans arrive', async () => {
    renderPaywall();

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('selects Monthly at first', async () => {
    renderPaywall();

    expect(await screen.findByRole('radio', { name: /Monthly/ })).toBeChecked();
  });

  it('states the renewal terms', async () => {
    renderPaywall();

    expect(await screen.findByText(/Renews automatically/)).toBeOnTheScreen();
  });

  it('offers no purchase when the store has no plans', async () => {
    services.billing.getPlans.mockResolvedValue([]);
    renderPaywall();

    expect(await screen.findByText(/aren’t available right now/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).toBeNull();
  });

  it('loads the plans on Retry after a failure', async () => {
    services.billing.getPlans.mockRejectedValueOnce(new Error('Store failure'));
    renderPaywall();

    await pressButton('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('offers Retry when the store never answers', async () => {
    jest.useFakeTimers();
    services.billing.getPlans.mockReturnValue(new Promise(jest.fn()));
    renderPaywall();

    await act(() => jest.advanceTimersByTimeAsync(PLANS_TIMEOUT_MS));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('loads the plans when the connection returns', async () => {
    setDeviceState({ isConnected: false });
    renderPaywall();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    setDeviceState({ isConnected: true });

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });
});

describe('purchase', () => {
  it('buys the selected plan and confirms the entitlement', async () => {
    services.billing.getEntitlement.mockResolvedValue(ENTITLEMENT);
    renderPaywall();

    await userEvent.press(await screen.findByRole('radio', { name: /Weekly/ }));
    await pressButton('Subscribe for $4.99 a week');

    expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledWith('weekly');
  });

  it('buys once on a double tap', async () => {
    services.billing.getEntitlement.mockResolvedValue(ENTITLEMENT);
    renderPaywall();
    const button = await screen.findByRole('button', SUBSCRIBE_BUTTON);

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('You’re all set');
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /haven’t been charged/],
    ['purchased', /waiting for approval/],
  ] as const)('explains a %s purchase that grants nothing', async (outcome, expectedText) => {
    services.billing.purchase.mockResolvedValue(outcome);
    renderPaywall();

    await pressButton(SUBSCRIBE_BUTTON.name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no second purchase while one awaits approval', async () => {
    services.billing.purchase.mockResolvedValue('pending');
    renderPaywall();

    await pressButton(SUBSCRIBE_BUTTON.name);

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).toBeNull();
  });

  it.each([
    ['purchase', /didn’t go through/],
    ['getEntitlement', /couldn’t confirm your purchase/],
  ] as const)('shows an alert when %s fails', async (method, expectedText) => {
    services.billing[method].mockRejectedValue(new Error('Store failure'));
    renderPaywall();

    await pressButton(SUBSCRIBE_BUTTON.name);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('restore', () => {
  it.each([
    ['finds a subscription', () => Promise.resolve(ENTITLEMENT), 'You’re all set'],
    ['finds none', () => Promise.resolve({ ...ENTITLEMENT, isSubscriber: false }), /didn’t find/],
    ['fails', () => Promise.reject(new Error('Store failure')), /couldn’t check your purchases/],
  ])('says so when it %s', async (_description, restore, expectedText) => {
    services.billing.restore.mockImplementation(restore);
    renderPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('shows a subscriber the plan and its end date in place of the offer', () => {
  mockSubscription = { subscriptionPlanId: 'weekly', subscriptionExpiresAt: new Date(2027, 1, 8) };
  renderPaywall();

  expect(screen.getByText('Weekly')).toBeOnTheScreen();
  expect(screen.getByText('Feb 8, 2027')).toBeOnTheScreen();
  expect(services.billing.getPlans).not.toHaveBeenCalled();
});
