const appConfig = require('../../app.config');

module.exports = {
  ...appConfig,
  platforms: ['web'],
  plugins: [],
  web: { favicon: appConfig.icon },
};
