import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import type { BackendUrls } from './demo/apiCaller';

const ROOT_DIRECTORY = path.join(__dirname, 'preview');

// The .web extensions let libraries load their own browser builds.
const EXTENSIONS = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Compiles the worklets of animations and gestures, as babel.config.js does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      // Reanimated's own worklets run in a browser as they are.
      id: {
        include: /\.[jt]sx?$/,
        exclude: /node_modules\/react-native-(reanimated|worklets)\//,
      },
      code: /['"]worklet['"]|use(Animated\w+|DerivedValue)\(/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return result?.code;
    },
  },
};

export function createPreviewConfig({
  apiUrl,
  inboxUrl,
}: BackendUrls): InlineConfig {
  return {
    configFile: false,
    root: ROOT_DIRECTORY,
    cacheDir: path.resolve(__dirname, '../.cache/vite'),
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { global: 'globalThis', __DEV__: 'false', 'process.env': '{}' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      // A library's CommonJS build would keep every component of react-native-web in the bundle.
      mainFields: ['browser', 'module', 'react-native'],
    },
    experimental: { bundledDev: true },
    server: {
      proxy: {
        '/api/': { target: apiUrl, rewrite: url => url.slice('/api'.length) },
        '/inbox': inboxUrl,
      },
    },
    // Chromium discards the bytecode cache of a script that it revalidates. An installed app keeps its bytecode.
    preview: { headers: { 'Cache-Control': 'max-age=3600' } },
    build: {
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page =>
          path.join(ROOT_DIRECTORY, page),
        ),
        moduleTypes: MODULE_TYPES,
        // Removes the libraries' unused components, which a phone never evaluates.
        treeshake: {
          manualPureFunctions: [
            'StyleSheet.create',
            'forwardRef',
            'React.forwardRef',
            'memo',
            'React.memo',
          ],
        },
      },
    },
  };
}
