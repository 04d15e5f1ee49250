const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');

// The web build inlines the settings, so Metro's cache must not outlive a change to them.
module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: JSON.stringify(appConfig().extra),
};
