const {
  AndroidConfig,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const LOCATION_USAGE =
  'Kilopaw uses your location during an outdoor run to measure its distance and draw its route.';
const MOTION_USAGE = 'Kilopaw counts your steps during an indoor run to measure its distance.';

// AsyncStorage's own cap on Android is 6 MB, which a few long runs without a signal would fill.
const STORAGE_CAP_MEGABYTES = 256;

const ANDROID_PERMISSIONS = [
  // expo-task-manager delivers fixes as persisted jobs, and crashes without this one.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.FOREGROUND_SERVICE_HEALTH',
  'android.permission.WAKE_LOCK',
];

/** All that the native projects need to record a run, and speak its cues, with the screen locked. */
module.exports = function withRecording(config) {
  return withPlugins(config, [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    [
      'expo-audio',
      // Its background playback would add a media service on Android, which speech does not use.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    withBackgroundSpeech,
    withLargerStorage,
  ]);
};

function withBackgroundSpeech(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return mod;
  });
}

function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MEGABYTES),
    );
    return mod;
  });
}
