import { addNetworkStateListener } from 'expo-network';

import { createNetwork } from './adapter';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  [true, 1],
  [false, 0],
])('with isConnected %s, reports %i reconnects', (isConnected, count) => {
  const listener = jest.fn();
  createNetwork().onReconnect(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledTimes(count);
});
