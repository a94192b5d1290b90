import NetInfo from '@react-native-community/netinfo';

import { returnFromBackground } from '../../../../test/support/device/return-from-background';
import { watchConnectivity } from './connectivity';

it('reads the connection again when the app returns from the background', () => {
  const stopWatching = watchConnectivity();

  returnFromBackground();

  stopWatching();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
