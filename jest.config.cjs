// The same zone as TEST_TIME_ZONE. Test files cannot change it, because they get a copy of `env`.
process.env.TZ = 'Europe/Paris';

/** Packages that are published as ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@nkzw',
  '@formatjs',
  'intl-messageformat',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    setupFilesAfterEnv: [
      '<rootDir>/test/screens/doubles/hermesIntl.ts',
      '<rootDir>/test/screens/support/setup.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      // Babel itself loads these two.
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // Large, and already plain CommonJS.
      '/node_modules/expo-router/build/',
      '/node_modules/expo/virtual/streams',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first test of a run also compiles the app.
  testTimeout: 300_000,
};
