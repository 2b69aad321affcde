import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const APP = ['./app', './components', './hooks', './lib', './constants'];
const FEATURES = ['accounts', 'calls', 'contacts', 'db', 'integrations', 'messages', 'numbers', 'push', 'stats'];

export default defineConfig([
  { ignores: ['dist', 'data', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescript.recommended.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // The compiler checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './shared', from: [...APP, './server'] },
            { target: './server', from: APP },
            { target: APP, from: './server' },
            { target: ['./lib', './constants'], from: ['./app', './components', './hooks'] },
            { target: ['./components', './hooks'], from: './app' },
            {
              target: ['./server/carrier', './server/media'],
              from: ['./server/platform.ts', ...FEATURES.map((name) => `./server/${name}`)],
            },
            { target: './server/!(sandbox)/**', from: './server/sandbox' },
          ],
        },
      ],
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  // That rule is for code that Metro bundles; this file runs in Node.
  { files: ['app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['tests/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-explicit-any': 'off' },
  },
]);
