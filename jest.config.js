const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@rneui',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/native/platformResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setupJest.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // With a cold cache, the first render also transforms React Native.
  testTimeout: 180_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
