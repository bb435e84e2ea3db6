import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer, and the other layers that it may import.
const LAYERS = {
  'index.js': ['Root.js', 'device'],
  'Root.js': ['app', 'contexts'],
  app: ['components', 'hooks', 'contexts', 'domain', 'utils'],
  components: ['hooks', 'contexts', 'domain', 'utils'],
  hooks: ['contexts', 'services', 'domain', 'utils'],
  contexts: ['services', 'domain', 'utils'],
  services: ['domain', 'utils'],
  server: ['domain'],
  domain: [],
  device: [],
  utils: [],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowedLayers]) => ({
  target: layer,
  from: [...Object.keys(LAYERS), 'dev', 'test'].filter(
    (other) => other !== layer && !allowedLayers.includes(other),
  ),
}));

const HERMES_MESSAGE = 'Node has this, but Hermes on the phone may not.';
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'withResolvers', 'fromAsync'],
  ...['union', 'intersection', 'difference', 'toBase64', 'fromBase64', 'toHex', 'localeCompare'],
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'Locale'],
];
const GLOBALS_MISSING_IN_HERMES = ['Buffer', 'crypto', 'document', 'window', 'localStorage'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'ios/', 'android/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'dev', from: 'test' }] },
      ],
    },
  },
  {
    files: ['{app,components,contexts,device,domain,hooks,services,utils}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Hand a stand-in to Root from dev/index.js instead.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='NFKD']",
          message: 'NFKD normalization crashes Hermes on Android.',
        },
        {
          selector: "Literal[value='web']",
          message: 'Hand a stand-in to Root from dev/index.js instead.',
        },
      ],
    },
  },
  {
    files: ['{domain,services,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
  {
    files: ['{server,dev,test,plugins}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Fixture functions must destructure their first parameter, even if they use nothing from it.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
