module.exports = {
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  testEnvironment: 'node',
  // An export with a cold Metro cache takes several minutes.
  testTimeout: 900_000,
};
