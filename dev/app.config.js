const { baseConfig } = require('../app.config');

// Asset paths in the root configuration are relative to the parent of this project root.
const config = JSON.parse(JSON.stringify(baseConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
