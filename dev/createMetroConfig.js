const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.dirname(__dirname);

// A file written in these directories would otherwise trigger Fast Refresh.
const UNWATCHED_PATHS = new RegExp(
  `^${REPOSITORY_DIRECTORY.replace(/\W/g, '\\$&')}/(output|server)/`,
);

/** `expo start` has no entry-file option, so each dev entry is a project root of its own. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_DIRECTORY];
  config.resolver.blockList.push(UNWATCHED_PATHS);
  return config;
};
