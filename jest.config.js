const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|dist|ios|server)/'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
};

/** `*.test.ts` runs in plain Node, without React Native. */
const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['**/*.test.ts', '!**/*.server.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

/** `*.server.test.ts` also runs in plain Node, against the real API and a temporary database. */
const serverProject = {
  ...nodeProject,
  displayName: 'server',
  testMatch: ['**/*.server.test.ts'],
  globalSetup: '<rootDir>/test/jest/startApi.js',
  globalTeardown: '<rootDir>/test/jest/stopApi.js',
};

/** `*.test.tsx` runs on each platform's React Native runtime, with the app's compiled styles. */
function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    testMatch: ['**/*.test.tsx'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    globalSetup: '<rootDir>/test/jest/compileStyles.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/failOnConsole.ts',
      '<rootDir>/test/jest/setUpNativeRuntime.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@notifee|@sentry|@react-native|@react-navigation|@shopify|lucide-|nativewind|react-native|standard-navigation|uuid/))',
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    serverProject,
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
  testTimeout: 120_000,
  // A worker's heap grows with each native suite, so it restarts before reaching Node's limit.
  workerIdleMemoryLimit: '1500MB',
};
