/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'KilopawWatch',
  displayName: 'Kilopaw',
  bundleIdentifier: '.watch',
  icon: '../../assets/app/icon.png',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.developer.healthkit': true },
};
