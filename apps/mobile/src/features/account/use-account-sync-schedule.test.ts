import { act, renderHook } from '@testing-library/react-native';

import { setServerTime } from './server-clock';
import { useAccountSyncSchedule } from './use-account-sync-schedule';

const mockSyncAccount = jest.fn();

jest.mock('./account-sync-data', () => ({
  useSyncAccount: () => mockSyncAccount,
  useHasSyncFailed: () => false,
}));
jest.mock('./profile-data', () => ({ useProfile: () => ({ data: null }) }));
jest.mock('@/features/plan/plan-data', () => ({ useCurrentPlan: () => ({ data: null }) }));
jest.useFakeTimers();

const TIME_TO_MIDNIGHT_MS = 5000;

async function runUntilMidnight() {
  const nowMs = Date.now();
  setServerTime({ nowMs, nextMidnightMs: nowMs + TIME_TO_MIDNIGHT_MS, localDate: '2027-03-01' });
  renderHook(useAccountSyncSchedule);
  await act(() => jest.advanceTimersByTimeAsync(TIME_TO_MIDNIGHT_MS));
}

it('syncs again at midnight in an app that was left open', async () => {
  mockSyncAccount.mockResolvedValue(undefined);

  await runUntilMidnight();

  expect(mockSyncAccount).toHaveBeenCalledTimes(2);
});

it('starts no scheduled sync while another is pending', async () => {
  mockSyncAccount.mockReturnValue(new Promise(jest.fn()));

  await runUntilMidnight();

  expect(mockSyncAccount).toHaveBeenCalledTimes(1);
});
