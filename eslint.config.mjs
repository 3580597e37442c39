import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-documents/viewer',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];

export default defineConfig(
  globalIgnores([
    '**/.cache/',
    '**/build/',
    '**/dist/',
    '**/*.generated.ts',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, '**/*.styles.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...NATIVE_ONLY_LIBRARIES.map(name => ({
              name,
              message: 'Use the adapter in src/platform.',
            })),
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import one icon: lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|test|server)/|platform/native/',
              message: 'Only an entry point may import this directory.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])',
          message:
            'A string outside a text component is an error on a phone, but not in the preview.',
        },
      ],
    },
  },
);
