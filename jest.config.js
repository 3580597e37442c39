// These packages publish ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'mime/',
  'react-native',
  'react-redux',
  'standard-navigation',
  'stemmer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/dev',
    '<rootDir>/tools',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  // With a cold cache, the first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.m4a$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
