const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Exposes the real `process.env.TZ`. Tests see only a copy of `process.env`, which Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
