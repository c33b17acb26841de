// Without it, Expo swaps in a `fetch` that needs a real phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED =
  '.*react-native.*|expo.*|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux|react-error-boundary';

const babel = (platform, presetOptions) => [
  'babel-jest',
  {
    presets: [['babel-preset-expo', presetOptions]],
    plugins: ['react-native-paper/babel'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['./dev/testing/phone/setUp.ts'],
  moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/dev/testing/phone/icon.ts' },
  // A global is slow to look up in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'process'],
  transform: {
    // Jest has no UI thread to send the library's own worklets to, and they are slow to compile.
    '/react-native-reanimated/.+\\.js$': babel(platform, { worklets: false, reanimated: false }),
    '\\.m?[jt]sx?$': babel(platform, {}),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED})/)`,
    '/node_modules/@testing-library/',
    // Already compiled, but for the keyboard library's worklets.
    '(?<!keyboard-controller)/lib/commonjs/.+\\.js$',
  ],
});

export default {
  projects: [project('ios'), project('android')],
  globalSetup: './dev/testing/phone/startServers.cjs',
  globalTeardown: './dev/testing/phone/stopServers.cjs',
  reporters: [['summary', { summaryThreshold: 0 }]],
  maxWorkers: 4,
  // A worker grows with each file, and a large one ends too slowly for Jest, which then kills it.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
};
