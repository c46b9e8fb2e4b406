import { readdirSync } from 'node:fs';

import { prebuiltPath, readPrebuilt } from '../support/prebuild';
import { SHEET_NAMES, SHEET_SIZE, sizeOfPrebuiltImage } from '../support/watch-sheets';

const CATALOG = 'targets/watch/Assets.xcassets';

const project = () => readPrebuilt('ios/Kilopaw.xcodeproj/project.pbxproj');

/** The strings under a key of the watch's Info.plist. */
function infoStrings(key: string) {
  const entries = readPrebuilt('targets/watch/Info.plist').split('<key>');
  const entry = entries.find((text) => text.startsWith(`${key}</key>`));
  return entry?.match(/(?<=<string>)[^<]+/g) ?? [];
}

function imageOf(set: string) {
  const { images } = JSON.parse(readPrebuilt(`${CATALOG}/${set}/Contents.json`));
  return `${CATALOG}/${set}/${images[0].filename}`;
}

describe('the watchOS target', () => {
  it.each([
    'SDKROOT = watchos;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.kilopaw.watch;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.kilopaw;',
    'INFOPLIST_KEY_CFBundleDisplayName = Kilopaw;',
    'INFOPLIST_FILE = ../targets/watch/Info.plist;',
    'ASSETCATALOG_COMPILER_APPICON_NAME = AppIcon;',
    'CODE_SIGN_ENTITLEMENTS = .targets/KilopawWatch/generated.entitlements;',
  ])('sets %s for debug and release', (setting) => {
    const configurations = project()
      .split('isa = XCBuildConfiguration;')
      .filter((text) => text.includes('WATCHOS_DEPLOYMENT_TARGET'));

    expect(configurations.filter((text) => text.includes(setting))).toHaveLength(2);
  });

  it('ships inside the phone app', () => {
    expect(project()).toContain('KilopawWatch.app in Embed Watch Content');
  });

  it('is entitled to HealthKit', () => {
    expect(readPrebuilt('ios/.targets/KilopawWatch/generated.entitlements')).toMatch(
      /<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/,
    );
  });

  it('keeps a workout going in the background', () => {
    expect(infoStrings('WKBackgroundModes')).toEqual(['workout-processing']);
  });

  it('keeps location going in the background', () => {
    expect(infoStrings('UIBackgroundModes')).toEqual(['location']);
  });

  it.each([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ])('gives its reason under %s', (key) => {
    expect(infoStrings(key)).toEqual([expect.stringMatching(/^Kilopaw /)]);
  });

  it('registers the fonts that it bundles', () => {
    const files = readdirSync(prebuiltPath('targets/watch/Fonts'));

    expect(infoStrings('UIAppFonts')).toEqual(files.filter((file) => file.endsWith('.ttf')).sort());
  });

  it('has an icon', () => {
    expect(sizeOfPrebuiltImage(imageOf('AppIcon.appiconset'))).toEqual({
      width: 1024,
      height: 1024,
    });
  });

  it('has a sheet for every coat and worn item, in every form', () => {
    for (const name of SHEET_NAMES) {
      expect(sizeOfPrebuiltImage(imageOf(`pets/${name}.imageset`)), name).toEqual(SHEET_SIZE);
    }
  });
});
