const { readFileSync } = require('node:fs');

const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, which Metro's default cache key leaves out.
config.cacheVersion = version + readFileSync(require.resolve('./app.config.ts'), 'utf8');

module.exports = config;
