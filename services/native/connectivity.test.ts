import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as isOnline=%p', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(listener => listener({ isConnected }));
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests to a third party', () => {
  createNativeConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
