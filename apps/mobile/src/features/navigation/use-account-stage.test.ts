import { renderHook } from '@testing-library/react-native';

import { useAccountStage } from './use-account-stage';

const mockGetPlan = jest.fn();

jest.mock('@/lib/signed-in-user', () => ({ useUid: () => 'uid-1' }));
jest.mock('@/features/account/profile-data', () => ({
  useProfile: () => ({ data: { currentPlanId: 'plan-id' } }),
}));
jest.mock('@/features/plan/plan-data', () => ({ useCurrentPlan: () => ({ data: mockGetPlan() }) }));
jest.mock('@/lib/mirror/use-mirrored-query', () => ({
  useMirroredDocument: () => ({ data: null }),
}));

it('is loading until the current plan arrives', () => {
  mockGetPlan.mockReturnValue(null);

  expect(renderHook(useAccountStage).result.current).toBe('loading');
});

it('stays ready while the next plan loads', () => {
  mockGetPlan.mockReturnValue({ planNumber: 1, status: 'finished' });
  const { result, rerender } = renderHook(useAccountStage);

  mockGetPlan.mockReturnValue(null);
  rerender(undefined);

  expect(result.current).toBe('ready');
});
