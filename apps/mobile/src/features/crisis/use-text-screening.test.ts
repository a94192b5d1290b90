import { renderHook } from '@testing-library/react-native';

import { useSignedInUser } from '@/lib/signed-in-user';

import { openCrisisSheet } from './open-crisis-sheet';
import { useTextScreening } from './use-text-screening';

const mockScreenCrisis = jest.fn();
jest.mock('@/lib/callable', () => ({ useCallable: () => mockScreenCrisis }));
jest.mock('./open-crisis-sheet', () => ({ openCrisisSheet: jest.fn() }));

function screenText(text: string, uid: string | null = 'user-1') {
  useSignedInUser.setState({ uid });
  return renderHook(useTextScreening).result.current(text);
}

describe('useTextScreening', () => {
  it('opens the sheet on the detector’s yes without waiting for the server', async () => {
    mockScreenCrisis.mockReturnValue(new Promise(() => undefined));

    expect(await screenText('I want to die')).toBe('suicide');
    expect(openCrisisSheet).toHaveBeenCalledWith('suicide');
  });

  it('opens the sheet on the server’s yes', async () => {
    mockScreenCrisis.mockResolvedValue({ crisisCategory: 'abuse' });

    expect(await screenText('He is on his way')).toBe('abuse');
    expect(openCrisisSheet).toHaveBeenCalledWith('abuse');
  });

  it('leaves the sheet closed on a no', async () => {
    mockScreenCrisis.mockResolvedValue({ crisisCategory: null });

    expect(await screenText('Work was long')).toBe('none');
    expect(openCrisisSheet).not.toHaveBeenCalled();
  });

  it('does not read a failure as a no', async () => {
    mockScreenCrisis.mockRejectedValue(new Error('Network failure'));

    expect(await screenText('Work was long')).toBe('unknown');
  });

  it('sends nothing when signed out', async () => {
    await screenText('Work was long', null);

    expect(mockScreenCrisis).not.toHaveBeenCalled();
  });
});
