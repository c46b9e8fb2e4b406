const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this little project, at the repository's root.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
