const { withSettingsGradle } = require('expo/config-plugins');

// The sources stay in wear/, because prebuild makes android/ anew.
const WEAR_PROJECT = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;

/** Adds the Wear OS app to the phone's Gradle build, where it takes the phone's id and keys. */
module.exports = function withWear(config) {
  return withSettingsGradle(config, (settings) => {
    if (!settings.modResults.contents.includes(WEAR_PROJECT)) {
      settings.modResults.contents += WEAR_PROJECT;
    }
    return settings;
  });
};
