const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(build|demo-data)[\\/]/].flat();

module.exports = process.env.APP_EMULATORS ? require('./dev/stand-ins/metro')(config) : config;
