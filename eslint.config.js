const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// Each folder of src may import only from those before it.
const LAYERS = ['utils', 'services', 'context', 'hooks', 'components', 'screens', 'navigation'];
const inSrc = (names) => names.map((name) => `./src/${name}`);
const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSrc(LAYERS.slice(index + 1)),
  })),
  { target: inSrc(LAYERS.slice(2)), from: inSrc(['services/supabase.js']) },
  { target: inSrc(['components', 'screens']), from: inSrc(['services/api.js']) },
  { target: ['./src', './App.js'], from: ['./dev', './tests', './scripts', './supabase'] },
  { target: ['./scripts', './supabase'], from: ['./dev', './tests'] },
];

module.exports = [
  { ignores: ['.local', '.expo', 'dist', 'ios', 'android', '**/*.ts'] },
  ...expo,
  prettier,
  {
    rules: {
      'import/named': 'error',
      'import/default': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-unresolved': ['error', { ignore: ['^npm:'] }],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['supabase/functions/**'], languageOptions: { globals: { Deno: 'readonly' } } },
];
