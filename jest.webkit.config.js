// WebKitGTK needs system packages, so its tests are outside the pattern that `npm test` matches.
const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects[0],
  displayName: 'webkit',
  testMatch: ['<rootDir>/test/webkit/*.webkit.ts'],
  testTimeout,
};
