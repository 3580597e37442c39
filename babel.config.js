module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Each of the catalog's thousands of assets is a module. It loads on first use, not at launch.
      { lazyImportExportTransform: path => path.includes('/assets/catalog/') },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
