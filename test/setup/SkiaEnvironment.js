const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const decodeHeic = require('heic-decode');

/** React Native's environment, plus Skia on CanvasKit and a HEIC decoder that runs outside the sandbox. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    // heic-decode needs Node's TextDecoder; inside the sandbox Expo's UTF-8-only one replaces it.
    this.global.decodeHeic = decodeHeic;
  }
};
