import path from 'node:path';
import type { InlineConfig } from 'vite';
import type { BackendUrls } from './demo/apiCaller';
import { PREVIEW_PLUGINS } from './previewPlugins';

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

export function createPreviewConfig({
  apiUrl,
  inboxUrl,
}: BackendUrls): InlineConfig {
  return {
    configFile: false,
    root: ROOT_DIRECTORY,
    cacheDir: path.resolve(__dirname, '../.cache/vite'),
    logLevel: 'error',
    plugins: PREVIEW_PLUGINS,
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
        experimental: { importDefer: true },
        // One character above U+00FF doubles the memory that V8 needs for a script.
        output: { charset: 'ascii' },
        // Removes the libraries' unused components, which a phone never evaluates.
        treeshake: {
          moduleSideEffects: [
            { test: /react-native-keyboard-controller/, sideEffects: false },
          ],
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
