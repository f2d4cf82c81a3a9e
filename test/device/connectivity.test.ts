import NetInfo from '@react-native-community/netinfo';
import {createConnectivityService} from '../../src/device/connectivity.service';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection state of %s is reported as %s', (isConnected, expected) => {
  const handler = jest.fn();
  createConnectivityService().onChange(handler);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({isConnected, isInternetReachable: false});
  expect(handler).toHaveBeenCalledWith(expected);
});
