// Runs the whole phone app under Expo's iOS and Android presets. Every other test belongs to vitest.
const project = (platform) => {
  const { watchPlugins: _unused, transform, setupFiles, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const babel = { ...transform[scripts][1], presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] };
  return {
    ...preset,
    displayName: platform,
    transform: { ...transform, [scripts]: ['babel-jest', babel] },
    roots: ['<rootDir>/tests/phone-app'],
    testMatch: ['**/*.test.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^react-native-webrtc$': 'react-native-webrtc/src/index.ts' },
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone-app/native/install.ts'],
  };
};

// The app never stops its own timers, as it has no reason to on a phone.
module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './tests/phone-app/rig/global-setup.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
};
