// Dependencies that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  clearMocks: true,
};

// Pure modules run once, in Node.
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: [
    '<rootDir>/src/{api,constants,documents,lib,locales,redux,sync}/**/*.test.js',
    '<rootDir>/dev/**/*.test.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setupConsole.js'],
};

// Screens and adapters run under each phone's preset.
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{components,hooks,navigation,screens,services}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupConsole.js', '<rootDir>/test/setupPhone.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first screen test of a run also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
