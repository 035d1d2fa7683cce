// The app's Jest projects: every component test runs as iOS and as Android.
const path = require('node:path');

const rootDir = path.dirname(require.resolve('./package.json'));
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'color',
  'uuid',
];

module.exports = ['ios', 'android'].map(platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/native-mocks.js'],
}));
