// Workers inherit these. In UTC, a test could not tell a local date from a UTC date.
process.env.LC_ALL = 'en_US.UTF-8';
process.env.TZ = 'America/Los_Angeles';

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

// Prefixes of the packages that are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'victory-[a-z-]+/es',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      '^@gorhom/bottom-sheet$': '<rootDir>/test/fake-bottom-sheet',
      '^@expo/vector-icons/Ionicons$': '<rootDir>/test/fake-ionicons',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Pure functions are the same on both platforms, and their tests start faster without a preset.
const LIB_PROJECT = {
  displayName: 'lib',
  testMatch: ['<rootDir>/lib/**/*.test.ts'],
  moduleNameMapper: SOURCE_ALIAS,
};

module.exports = {
  projects: [LIB_PROJECT, createProject('ios'), createProject('android')],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With a limit, Jest runs even a single file in a worker, where `LC_ALL` takes effect.
  workerIdleMemoryLimit: '1GB',
  // The first test of a file also transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
