const {TestEnvironment} = require('jest-environment-node');

function setTimeZone(timeZone) {
  if (timeZone === undefined) {
    delete process.env.TZ;
  } else {
    process.env.TZ = timeZone;
  }
}

/**
 * Adds a global `setTimeZone`. A test file gets a copy of `process.env`, so
 * assigning `TZ` there has no effect on `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
