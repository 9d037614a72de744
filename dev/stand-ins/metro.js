const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');

const STAND_INS = {
  [resolve('features/purchases/store-adapter.ts')]: require.resolve('./store-adapter.ts'),
  [resolve('features/notifications/push-token.web.ts')]: require.resolve('./push-token.ts'),
  // The benchmark weighs the app without its city list.
  ...(process.env.WITHOUT_CITIES && {
    [resolve('features/places/data/cities.json')]: require.resolve('./no-cities.json'),
  }),
};

/** Swaps the stand-ins into a build for the emulators. */
module.exports = (config) => ({
  ...config,
  // The web build bakes the app's configuration into a cached module.
  cacheVersion: process.env.APP_EMULATORS + readFileSync('app.config.ts', 'utf8'),
  resolver: {
    ...config.resolver,
    resolveRequest(context, name, platform) {
      if (name === 'expo-calendar' && platform === 'web')
        return { type: 'sourceFile', filePath: require.resolve('./expo-calendar.ts') };

      const resolution = config.resolver.resolveRequest(context, name, platform);
      const filePath = STAND_INS[resolution.filePath];
      return filePath ? { type: 'sourceFile', filePath } : resolution;
    },
  },
});
