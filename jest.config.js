const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, so Babel has to read them too.
const ES_MODULES = 'uuid|@faker-js|@formatjs';
const transform = { '\\.m?js$': 'babel-jest' };

const inNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/tests/${name}/**/*.test.js`],
  transform,
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|expo/virtual)`],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/**/*.test.js'],
  testEnvironment: '<rootDir>/tests/native/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/device.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  projects: [...['unit', 'server', 'bundles'].map(inNode), ...['ios', 'android'].map(onPhone)],
  testTimeout: 120_000,
  silent: true,
  // An app that a test has closed can still have a request's time limit running.
  forceExit: true,
};
