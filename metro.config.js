const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The web build bakes the settings into a cached module, so other settings need their own cache.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra);

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(build|demo-data)[\\/]/].flat();

module.exports = config;
