const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Exposes a global setTimeZone(). Tests receive a copy of process.env, so assigning TZ inside a
 * test has no effect on Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
