const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file with the process in testEnvironmentOptions.timeZone. A test cannot set TZ itself,
 * because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = process.env.TZ;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
    const { timeZone } = this.global.Intl.DateTimeFormat().resolvedOptions();
    if (timeZone !== this.timeZone) {
      throw new Error(`the test context has timeZone "${timeZone}"; expected "${this.timeZone}"`);
    }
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
