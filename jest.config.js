// Pure modules run once, in Node. Screens and adapters run under both phone presets.
const LOGIC_TESTS = [
  '<rootDir>/src/{api,constants,documents,lib,locales,redux,sync}/**/*.test.js',
  '<rootDir>/dev/**/*.test.js',
];

module.exports = {
  projects: [{ displayName: 'logic', testEnvironment: 'node', testMatch: LOGIC_TESTS }],
};
