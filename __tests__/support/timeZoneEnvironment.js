const {
  testEnvironment: presetEnvironmentPath,
} = require('@react-native/jest-preset');

const PresetEnvironment = require(presetEnvironmentPath);

/**
 * Gives tests a `setTimeZone` global. A test cannot assign `process.env.TZ`
 * itself: Jest hands it a copy of `process.env`, which Node does not observe.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
