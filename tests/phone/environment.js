const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Expo replaces these with its native ones, which cannot reach the emulators from here. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, URL, URLSearchParams, TextDecoder };
  }
};
