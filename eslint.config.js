const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer imports only from itself and the layers after it.
const LAYERS = [
  ['test', 'bench'],
  ['scripts'],
  ['dev'],
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['services'],
  ['lib'],
  ['theme', 'types', 'modules'],
  ['supabase'],
];
const handedIn = 'The till is handed its storage, transport and clock.';
const zones = [
  ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1).flat() })),
  {
    target: ['app', 'components'],
    from: ['services'],
    message: 'Reach services through a hook or a context.',
  },
  { target: 'lib/till', from: ['lib/platform', 'modules'], message: handedIn },
];

const onThePhone = LAYERS.slice(3, -1)
  .flat()
  .map((folder) => `${folder}/**`);
const supabaseSdk = { name: '@supabase/supabase-js', message: 'Only services/ talks to Supabase.' };
const message = 'Hermes does not have this.';

module.exports = defineConfig([
  { ignores: ['.local', '.expo', 'dist', 'ios', 'android', 'expo-env.d.ts'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these, many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Deno resolves these through its own import map.
  { files: ['*/functions/**', '**/*.deno.ts'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: [...onThePhone, 'supabase/functions/_shared/rules/**'],
    rules: {
      'no-restricted-globals': ['error', ...['crypto', 'Buffer', 'Blob'].map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'toWellFormed',
          'isWellFormed',
          'groupBy',
          'throwIfAborted',
          'withResolvers',
        ].map((property) => ({ property, message })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message,
        })),
        ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property, message })),
      ],
    },
  },
  {
    files: onThePhone,
    ignores: ['services/**'],
    rules: {
      'no-restricted-imports': ['error', supabaseSdk],
    },
  },
  {
    files: ['lib/till/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [supabaseSdk], patterns: [{ regex: '^@?(react|expo)', message: handedIn }] },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in theme/.' },
        { selector: 'Property[key.name="fontSize"]', message: 'Font sizes live in theme/.' },
      ],
    },
  },
]);
