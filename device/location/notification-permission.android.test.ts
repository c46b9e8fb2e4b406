import { PermissionsAndroid, Platform } from 'react-native';

import { askToShowRunNotification } from './notification-permission';

afterEach(() => jest.restoreAllMocks());

async function permissionsAskedOn(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  await askToShowRunNotification();
  return request.mock.calls.flat();
}

it('asks to show the ongoing notification from Android 13', async () => {
  expect(await permissionsAskedOn(33)).toEqual(['android.permission.POST_NOTIFICATIONS']);
});

it('asks nothing on Android 12', async () => {
  expect(await permissionsAskedOn(32)).toEqual([]);
});
