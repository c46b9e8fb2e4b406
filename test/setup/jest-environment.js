const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKit = initCanvasKit();

/** React Native's environment, with the CanvasKit that Skia's mock draws through. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
