const ES_MODULES =
  'country-to-currency|firebase|@firebase|is-network-error|p-limit|p-retry|p-timeout|yocto-queue';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/phone/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/phone/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/native-modules.ts'],
    modulePathIgnorePatterns: ['<rootDir>/.build'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro reads this package's source, from which Babel makes its worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // The Admin SDK, with which a test plays the studio, needs this package's Node build.
      '^uuid$': require.resolve('uuid'),
      // The phone build of Firestore needs the phone's XMLHttpRequest.
      '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm', ES_MODULES),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 1,
  testTimeout: 300_000,
  forceExit: true,
};
