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

const resolveSourceDirectories = (...names) => names.map((name) => `<rootDir>/src/${name}`);

// Pure modules run once, in Node.
const logicProject = {
  displayName: 'logic',
  roots: [
    '<rootDir>/dev',
    ...resolveSourceDirectories('api', 'constants', 'documents', 'lib', 'locales', 'redux', 'sync'),
  ],
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/setupConsole.js'],
};

// Screens and adapters run under each phone's preset.
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: resolveSourceDirectories('components', 'hooks', 'navigation', 'screens', 'services'),
    clearMocks: true,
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
  // The default leaves one core unused, which halves a two-core machine.
  maxWorkers: '100%',
  // The first screen test of a run also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
