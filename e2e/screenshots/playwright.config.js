import baseConfig from '../../playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../output/playwright',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: '../..' })),
};
