const { assertReleaseSettings, loadBuildSettings } = require('./buildSettings');

module.exports = api => {
  const buildSettings = loadBuildSettings();
  if (api.env('production')) {
    assertReleaseSettings(buildSettings);
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // zod uses `export * as`, which React Native's preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: Object.keys(buildSettings) }],
    ],
  };
};
