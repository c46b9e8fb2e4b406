import type { SourceRevision } from '@kingstinct/react-native-healthkit';

const APPLE_DEVICE_PREFIX = 'com.apple.health.';
const GARMIN_BUNDLE_ID = 'com.garmin.connect.mobile';

// Health Connect gives only a package name, and Android hides other apps' labels from us.
const ANDROID_APP_NAMES: Record<string, string> = {
  'app.kilopaw': 'Kilopaw',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.fitnesskeeper.runkeeper.pro': 'Runkeeper',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.nike.plusgps': 'Nike Run Club',
  'com.ouraring.oura': 'Oura',
  'com.runtastic.android': 'adidas Running',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.stt.android.suunto': 'Suunto',
  'com.xiaomi.wearable': 'Mi Fitness',
  'com.yf.smart.coros.dist': 'COROS',
};

/** An app that is not listed goes by its maker's part of the name: "com.strava" is "Strava". */
export function nameOfAndroidApp(packageName: string): string {
  const knownName = ANDROID_APP_NAMES[packageName];
  if (knownName) return knownName;

  const [, maker] = packageName.split('.');
  if (!maker) return 'Health Connect';
  return maker.charAt(0).toUpperCase() + maker.slice(1);
}

export function nameOfHealthKitSource({ source, productType }: SourceRevision): string {
  // Apple's own workouts are named after the device, which usually holds its owner's name.
  if (source.bundleIdentifier.startsWith(APPLE_DEVICE_PREFIX)) {
    return productType?.startsWith('Watch') ? 'Apple Watch' : 'Apple Fitness';
  }
  // Garmin's app calls itself just "Connect".
  if (source.bundleIdentifier === GARMIN_BUNDLE_ID) return 'Garmin Connect';
  return source.name.trim() || 'Apple Health';
}
