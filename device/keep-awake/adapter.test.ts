import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from './adapter';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

it('releases the very lock that it took', () => {
  const release = createKeepAwake().hold();

  release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('run');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('run');
});
