import { type PluginObj, transformAsync, types } from '@babel/core';
import type { Plugin } from 'vite';
import commonjs from 'vite-plugin-commonjs';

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

// These ES modules call require(), which would make the bundler wrap every module of
// react-native-web and keep the unused ones.
const requirePlugin = commonjs({
  filter: id => /react-native-gesture-handler|bottom-tabs/.test(id),
  advanced: { importRules: 'namedFirst' },
});

const DEFERRED_IMPORT =
  /^import .* from ['"](axios|color|@noble\/.+|@vvo\/.+)['"]/m;

/** Rewrites `import { a } from 'b'` as `import defer * as c from 'b'`, and each `a` as `c.a`. */
const importDeferTransform: PluginObj = {
  visitor: {
    ImportDeclaration(path) {
      const { node, scope } = path;
      if (!DEFERRED_IMPORT.test(path.getSource())) {
        return;
      }
      const namespace = scope.generateUidIdentifier();
      for (const specifier of node.specifiers) {
        const exportName =
          'imported' in specifier
            ? specifier.imported
            : types.identifier('default');
        scope
          .getBinding(specifier.local.name)
          ?.referencePaths.forEach(reference =>
            reference.replaceWith(
              types.memberExpression(namespace, exportName),
            ),
          );
      }
      node.specifiers = [types.importNamespaceSpecifier(namespace)];
      node.phase = 'defer';
    },
  },
};

/** Evaluates some large libraries on first use, as Metro does with every module on a phone. */
const deferredImportPlugin: Plugin = {
  name: 'deferred-imports',
  apply: 'build',
  transform: {
    filter: { code: DEFERRED_IMPORT },
    async handler(code) {
      const result = await transformAsync(code, {
        babelrc: false,
        configFile: false,
        plugins: [importDeferTransform],
      });
      return result?.code;
    },
  },
};

/** Chromium would draw an empty page before the script runs. Vite drops this attribute from the HTML source. */
const renderBlockingPlugin: Plugin = {
  name: 'render-blocking',
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace('<script ', '<script blocking="render" '),
  },
};

export const PREVIEW_PLUGINS = [
  workletsPlugin,
  requirePlugin,
  deferredImportPlugin,
  renderBlockingPlugin,
];
