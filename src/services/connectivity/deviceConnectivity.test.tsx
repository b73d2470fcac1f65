import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function reportState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected, isInternetReachable });
}

describe('createDeviceConnectivity', () => {
  it("probes the API's /health", () => {
    createDeviceConnectivity('https://api.example.com');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
    );
  });

  it.each([
    [null, null, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])('with connected %s and reachable %s, isOnline is %s', (connected, reachable, expected) => {
    const connectivity = createDeviceConnectivity('https://api.example.com');

    reportState(connected, reachable);

    expect(connectivity.isOnline()).toBe(expected);
  });

  it('reports each change once', () => {
    const listener = jest.fn();
    createDeviceConnectivity('https://api.example.com').addChangeListener(listener);

    reportState(true, true);
    reportState(false, false);
    reportState(false, false);
    reportState(true, true);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
