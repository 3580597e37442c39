module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Each of the catalog's thousands of assets is a module. It loads on first use, not at launch.
      { lazyImportExportTransform: path => path.includes('/assets/catalog/') },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // The navigators use import(), which Metro implements and Jest does not.
      include: './src/navigation',
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
