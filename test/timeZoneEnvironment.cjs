const { TestEnvironment } = require('jest-environment-node');

/**
 * Starts each test in UTC and provides the global `setTimeZone(timeZone)`.
 * A test cannot assign `process.env.TZ` itself, because Jest gives it a copy of the environment.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = 'UTC';
  }
};
