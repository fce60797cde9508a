const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const folders = (...names) => names.map((name) => `./src/${name}`);
const PURE = ['core', 'audio', 'video', 'challenge'];
const SERVICES = ['jobs', 'playback', 'takes'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['src/**'],
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx'] } },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: folders(...PURE),
              from: folders('platform', ...SERVICES, 'i18n', 'ui', 'screens'),
            },
            { target: folders('platform'), from: folders(...SERVICES, 'ui', 'screens') },
            { target: folders(...SERVICES), from: folders('ui', 'screens') },
            { target: folders('ui', 'i18n'), from: folders('screens') },
          ],
        },
      ],
    },
  },
  {
    files: PURE.map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['*.js', '{bench,bin,e2e,plugins,scripts,tests}/**', '**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's module factories load stand-ins lazily, and Playwright's fixtures call a `use`.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
