import { execFileSync } from 'node:child_process';

import { prebuiltPath, readPrebuilt } from '../support/prebuild';

describe('Android', () => {
  const manifest = () => readPrebuilt('android/app/src/main/AndroidManifest.xml');

  it('declares reading exercise and distance, and no other health permission', () => {
    const permissions = manifest().match(/(?<=android\.permission\.health\.)\w+/g);

    expect(permissions?.sort()).toEqual(['READ_DISTANCE', 'READ_EXERCISE']);
  });

  it('needs Android 8, as Health Connect’s client does', () => {
    expect(readPrebuilt('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('answers %s', (action) => {
    expect(manifest()).toContain(`<action android:name="${action}"/>`);
  });

  it('links the module that turns those actions into the privacy link', () => {
    const linked = execFileSync(
      process.execPath,
      ['node_modules/expo/bin/autolinking', 'resolve', '--platform', 'android', '--json'],
      { cwd: prebuiltPath('.'), encoding: 'utf8' },
    );

    expect(linked).toContain('app.kilopaw.healthrationale.HealthRationalePackage');
  });
});

describe('iOS', () => {
  const entitlements = () => readPrebuilt('ios/Kilopaw/Kilopaw.entitlements');

  it('is entitled to HealthKit', () => {
    expect(entitlements()).toMatch(/<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/);
  });

  it('does not ask to be woken for health data', () => {
    expect(entitlements()).not.toContain('background-delivery');
  });

  it('says why it reads workouts', () => {
    expect(readPrebuilt('ios/Kilopaw/Info.plist')).toMatch(
      /<key>NSHealthShareUsageDescription<\/key>\s*<string>Kilopaw reads your running workouts/,
    );
  });
});
