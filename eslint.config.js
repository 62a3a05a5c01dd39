const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Which of our own folders each folder may import values from, besides itself. */
const LAYERS = {
  app: ['components', 'hooks'],
  components: ['hooks', 'utils', 'constants', 'domain'],
  hooks: ['services', 'utils', 'constants', 'domain'],
  services: ['utils', 'constants', 'domain'],
  utils: ['domain'],
  constants: ['domain'],
  domain: [],
  backend: ['domain'],
};
const WITHOUT_REACT = ['services', 'domain', 'backend'];

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => {
  const banned = [...Object.keys(LAYERS), 'tests', 'e2e'].filter((name) => name !== layer && !allowed.includes(name));
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${banned.join('|')})/`,
      allowTypeImports: true,
      message: `${layer}/ may import only: ${allowed.join(', ') || 'nothing of ours'}.`,
    },
  ];
  if (WITHOUT_REACT.includes(layer)) patterns.push({ regex: '^react$', message: `${layer}/ holds no React.` });
  if (layer === 'domain') patterns.push({ regex: '^(node:|react-native|expo)', message: 'domain/ does no I/O.' });
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  };
});

const message = 'Hermes lacks this.';

module.exports = defineConfig([
  { ignores: ['assets/generated', 'dist', 'data', '.expo', '.cache', 'android', 'ios', 'test-results'] },
  expo,
  {
    // The type checker covers these, and knows about platform suffixes.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' } },
  ...layerRules,
  {
    files: ['{app,components,hooks,services,utils,constants,domain}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        ...['RelativeTimeFormat', 'PluralRules', 'supportedValuesOf'].map((property) => ({
          object: 'Intl',
          property,
          message,
        })),
      ],
    },
  },
  {
    // Node code has neither hooks nor Metro's inlined settings.
    files: ['{backend,bench,e2e,scripts,tests}/**/*.{ts,js,mjs}'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);
