function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['app', 'dev', 'modules', 'src', 'test'].map((name) => `<rootDir>/${name}`),
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/jest/setupTests.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/helpers/jest/startApiHost.cjs',
  globalTeardown: '<rootDir>/test/helpers/jest/stopApiHost.cjs',
  maxWorkers: '50%',
  testTimeout: 120_000,
};
