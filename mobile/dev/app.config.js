const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', lang: 'pt-BR' },
};
