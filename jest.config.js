const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{components,db,hooks,locales,services,store,test/components}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The worklets of these packages need their source, which Metro also takes, and not their CommonJS build.
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
