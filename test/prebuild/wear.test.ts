import { readPrebuilt } from '../support/prebuild';
import { SHEET_NAMES, SHEET_SIZE, sizeOfPrebuiltImage } from '../support/watch-sheets';

const manifest = () => readPrebuilt('wear/src/main/AndroidManifest.xml');

/** The manifest's text from a component's name up to the next component. */
function component(name: string) {
  return manifest()
    .split(/<activity|<service/)
    .find((text) => text.includes(`android:name="${name}"`));
}

describe('the Wear OS module', () => {
  it('is part of the phone’s Gradle build', () => {
    expect(readPrebuilt('android/settings.gradle')).toContain(
      "include ':wear'\nproject(':wear').projectDir = new File(rootDir, '../wear')",
    );
  });

  it.each([
    'applicationId = phone.defaultConfig.applicationId',
    'signingConfig = phone.buildTypes.debug.signingConfig',
    'signingConfig = phone.buildTypes.release.signingConfig',
  ])('can reach the phone app, because %s', (line) => {
    expect(readPrebuilt('wear/build.gradle')).toContain(line);
  });

  it('keeps the fields that Health Services needs in a release build', () => {
    expect(readPrebuilt('wear/proguard-rules.pro')).toContain(
      '-keepclassmembers class androidx.health.services.client.proto.** { <fields>; }',
    );
  });

  it('installs only on a watch', () => {
    expect(manifest()).toContain('<uses-feature android:name="android.hardware.type.watch" />');
  });

  it('declares the permissions that a run needs, and no others', () => {
    expect(manifest().match(/(?<=android\.permission\.)[\w.]+/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'BODY_SENSORS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
      'health.READ_HEART_RATE',
    ]);
  });

  it('records in a health and location foreground service', () => {
    expect(component('.platform.RunService')).toContain('foregroundServiceType="health|location"');
  });

  it('hears the phone while it is closed', () => {
    expect(component('.platform.PhoneListenerService')).toMatch(
      /DATA_CHANGED.*pathPrefix="\/kilopaw\/phone\/"/s,
    );
  });

  it('opens at the link that the phone sends', () => {
    expect(component('.MainActivity')).toMatch(/BROWSABLE.*host="run".*scheme="kilopaw"/s);
  });

  it('declares the capability that the phone looks for', () => {
    expect(readPrebuilt('wear/src/main/res/values/values.xml')).toMatch(
      /android_wear_capabilities.*<item>kilopaw_watch<\/item>/s,
    );
  });

  it('keeps routes out of cloud backups', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  it.each(['ic_launcher_foreground', 'ic_launcher_monochrome'])('has the icon layer %s', (name) => {
    const size = sizeOfPrebuiltImage(`wear/src/main/res/drawable-nodpi/${name}.png`);

    expect(size).toEqual({ width: 432, height: 432 });
  });

  it('has a sheet for every coat and worn item, in every form', () => {
    for (const name of SHEET_NAMES) {
      const size = sizeOfPrebuiltImage(`wear/src/main/res/drawable-nodpi/${name}.png`);

      expect(size, name).toEqual(SHEET_SIZE);
    }
  });
});
