const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** `expo start` has no entry-file option, so each dev entry is a project root of its own. */
exports.createMetroConfig = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [path.dirname(__dirname)],
});
