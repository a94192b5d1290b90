import NetInfo from '@react-native-community/netinfo';

import { setDeviceState } from '../../../../test/support/device/set-device-state';
import { watchConnectivity } from './connectivity';

it('reads the connection again when the app returns from the background', () => {
  const stopWatching = watchConnectivity();

  setDeviceState({ appState: 'background' });
  setDeviceState({ appState: 'active' });

  stopWatching();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
