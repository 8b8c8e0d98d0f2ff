const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const { loadBuildSettings } = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a change must invalidate the cache.
  cacheVersion: JSON.stringify(loadBuildSettings()),
  resolver: { blockList: [/[\\/]server[\\/]\.venv[\\/]/] },
});

module.exports = withNativeWind(withSentryConfig(config), { input: './global.css', inlineRem: 16 });
