import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_13 = 33;

/** From Android 13 a run's ongoing notification needs leave to show. A refusal stops no run. */
export async function askToShowRunNotification(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
