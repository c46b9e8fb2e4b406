import { Pedometer } from 'expo-sensors';

import { requestMotionAccess } from './motion-access';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: async () => ({ status: 'denied' }),
  },
}));

it('gives the runner’s answer', async () => {
  jest.mocked(Pedometer.isAvailableAsync).mockResolvedValue(true);

  expect(await requestMotionAccess()).toBe('denied');
});

it('says when the phone has no step sensor', async () => {
  jest.mocked(Pedometer.isAvailableAsync).mockResolvedValue(false);

  expect(await requestMotionAccess()).toBe('unavailable');
});
