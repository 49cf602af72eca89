const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**', 'dev/benchmark/screens/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Stand-ins are injected by a dev entry point.',
};
const SERVICE_IMPORTS = {
  group: ['**/services', '**/services/**'],
  message: 'Only entry points import services/. Use useServices() or the thunk extra argument.',
};
const PLATFORM_IMPORTS = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*', 'i18next'],
  message: 'documents/ and lib/ are pure modules.',
};
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];

const TEXT_PROP = /([lL]abel|[tT]itle|[hH]int|message|placeholder|error|caption|note|description)$/;
const STRING_LITERAL =
  ':matches(Literal[value=/[A-Za-z]/], TemplateLiteral[quasis.0.value.raw=/[A-Za-z]/])';
// i18next/no-literal-string skips JSX inside a prop such as `footer`, and everything outside JSX.
const LITERAL_TEXT_SELECTORS = [
  'JSXAttribute JSXText[value=/[A-Za-z]/]',
  `JSXAttribute JSXAttribute[name.name=${TEXT_PROP}] > ${STRING_LITERAL}`,
  `Property[key.name=${TEXT_PROP}] > Literal.value[value=/^[A-Z]/]`,
  `CallExpression[callee.name='showToast'] > ${STRING_LITERAL}:first-child`,
];

function restrictImports(files, forbiddenLayers, extraPatterns = []) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    message: 'Imports run one way: screens → redux → sync → api.',
  }));
  const patterns = [DEV_IMPORTS, SERVICE_IMPORTS, ...layerPatterns, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Node and Chromium have these built-ins, so no test would notice that a phone can lack them.
const HERMES_MESSAGE = 'Hermes does not provide this on every supported phone.';
const HERMES_MISSING_PROPERTIES = [
  ...['toReversed', 'toSorted', 'toSpliced', 'groupBy', 'fromAsync', 'withResolvers'],
  ...['isWellFormed', 'toWellFormed', 'formatToParts', 'formatRange', 'throwIfAborted'],
  ...['difference', 'symmetricDifference', 'isDisjointFrom', 'isSubsetOf', 'isSupersetOf'],
];
const HERMES_PROPERTY_RESTRICTIONS = [
  ...HERMES_MISSING_PROPERTIES.map((property) => ({ property })),
  ...['intersection', 'union'].map((property) => ({ property, allowObjects: ['z'] })),
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Iterator' },
  { object: 'crypto' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object' +
    '[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]',
  message: HERMES_MESSAGE,
};

module.exports = defineConfig([
  globalIgnores(['server/', 'output/', '**/.expo/', 'android/', 'ios/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  restrictImports(['App.js', 'src/**'], []),
  restrictImports(['src/{screens,navigation}/**'], ['sync', 'api']),
  restrictImports(['src/{components,hooks}/**'], ['screens', 'sync', 'api']),
  restrictImports(['src/redux/**'], UI_LAYERS),
  restrictImports(['src/sync/**'], [...UI_LAYERS, 'redux']),
  restrictImports(['src/api/**'], [...UI_LAYERS, 'redux', 'sync']),
  restrictImports(
    ['src/{documents,lib}/**'],
    [...UI_LAYERS, 'redux', 'sync', 'api'],
    [PLATFORM_IMPORTS],
  ),
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      // Device logs are readable by other tools, and records hold financial fields.
      'no-console': 'error',
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [TEXT_PROP] },
          words: { exclude: [/^[^A-Za-z]*$/] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: LITERAL_TEXT_SELECTORS.join(', '), message: 'Text comes from src/locales/.' },
        {
          selector: 'JSXAttribute[name.name=/[sS]tyle$/] ObjectExpression',
          message: 'Declare styles in the StyleSheet at the end of the file.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colors come from constants/theme.js.',
        },
        ITERATOR_HELPERS,
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.config.js', 'dev/**', 'e2e/**'], languageOptions: { globals: globals.node } },
]);
