import { readPrebuilt } from '../support/prebuild';

describe('on Android', () => {
  const manifest = () => readPrebuilt('android/app/src/main/AndroidManifest.xml');

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACTIVITY_RECOGNITION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_HEALTH',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ])('declares %s', (permission) => {
    expect(manifest()).toContain(`"android.permission.${permission}"/>`);
  });

  it.each(['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
    'does not ask for %s',
    (permission) => {
      expect(manifest()).not.toContain(`"android.permission.${permission}"/>`);
    },
  );

  // Gradle merges each library's manifest into the app's.
  it.each([
    ['location', 'node_modules/expo-location'],
    ['health', 'modules/step-counter'],
  ])('has a %s foreground service from %s', (type, library) => {
    expect(readPrebuilt(`${library}/android/src/main/AndroidManifest.xml`)).toContain(
      `android:foregroundServiceType="${type}"`,
    );
  });

  it('lifts the 6 MB cap on storage', () => {
    expect(readPrebuilt('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });
});

describe('on iOS', () => {
  const plist = () => readPrebuilt('ios/Kilopaw/Info.plist');

  it.each(['location', 'audio'])('keeps %s going with the screen locked', (mode) => {
    const modes = plist().match(/UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s)[1];

    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'])(
    'explains %s in its own words',
    (key) => {
      expect(plist()).toMatch(new RegExp(`${key}</key>\\s*<string>Kilopaw .* run `));
    },
  );

  it.each(['NSLocationAlways', 'NSMicrophone'])('has no %s usage string', (key) => {
    expect(plist()).not.toContain(key);
  });
});
