import type { Functions } from 'firebase/functions';

import { callFunction } from './callable';
import { useSignedInUser } from './signed-in-user';

jest.mock('firebase/functions', () => ({
  httpsCallable: () => () => Promise.resolve({ data: { crisisCategory: 'suicide' } }),
}));

it('withholds a response from an account that signed in during the call', async () => {
  useSignedInUser.setState({ uid: 'first' });
  const response = callFunction({} as Functions, 'screenCrisis', { text: 'Private' });

  useSignedInUser.setState({ uid: 'second' });

  await expect(response).rejects.toThrow('user changed during screenCrisis');
});
