import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('networkStatus', () => {
  it('turns off the third-party reachability probe', () => {
    createNetworkStatus();

    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: null, expected: true },
  ])(
    'reports $expected when isConnected is $isConnected',
    ({ isConnected, expected }) => {
      const listener = jest.fn();
      createNetworkStatus().subscribe(listener);
      const emitState = jest.mocked(NetInfo.addEventListener).mock
        .lastCall?.[0];

      emitState?.({ isConnected, isInternetReachable: false } as NetInfoState);

      expect(listener).toHaveBeenLastCalledWith(expected);
    },
  );

  it('reads the network again on return to the foreground', () => {
    createNetworkStatus().subscribe(jest.fn());
    const emitAppState = jest.mocked(AppState.addEventListener).mock
      .lastCall?.[1];

    emitAppState?.('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
