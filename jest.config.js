// Without it, Expo swaps in a `fetch` that needs a real phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED =
  '.*react-native.*|expo.*|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|react-error-boundary';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['./dev/testing/phone/setUp.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED})/)`],
});

export default {
  projects: [project('ios'), project('android')],
  globalSetup: './dev/testing/phone/startServers.cjs',
  globalTeardown: './dev/testing/phone/stopServers.cjs',
  maxWorkers: 3,
  testTimeout: 90_000,
};
