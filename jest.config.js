const inNode = {
  testEnvironment: 'node',
  setupFilesAfterEnv: ['./test/support/failOnWarnings.js'],
};

/** The real App under React Native's preset, as one of the two systems. */
const asPhone = system => ({
  displayName: system,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: system, platforms: [system, 'native'] },
  testMatch: ['<rootDir>/test/app/*.test.js'],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    './test/support/nativeMocks.js',
  ],
  setupFilesAfterEnv: inNode.setupFilesAfterEnv,
  fakeTimers: { enableGlobally: true },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?![^/]*react-native|@react-navigation|@shopify|@reduxjs|react-redux|immer|standard-navigation)',
  ],
});

module.exports = {
  // The first test of a project also waits for Babel, Metro or Vite.
  testTimeout: 240_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/!(app)/*.test.js'],
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'setImmediate'],
      },
    },
    asPhone('ios'),
    asPhone('android'),
    { ...inNode, displayName: 'e2e', testMatch: ['<rootDir>/e2e/*.test.js'] },
  ],
};
