const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories by layer. A directory imports only from its own layer and later ones. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['services', 'widgets'],
  ['lib'],
  ['types', 'constants', 'locales'],
];
const PURE_DIRECTORIES = ['lib', 'types', 'constants', 'locales'];
const VIEW_DIRECTORIES = ['app', 'components'];
const CLIENT_DIRECTORIES = LAYERS.flat().filter((name) => !PURE_DIRECTORIES.includes(name));

const OVERSIZED_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import each icon from lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];
const TOOLKIT_BARREL_IMPORTS = {
  regex: '^es-toolkit(/\\w+)?$',
  message: 'Metro does not tree-shake. Import each function from es-toolkit/<category>/<name>.',
};
const DEV_IMPORTS = {
  regex: '^(@|[./]+)/(dev|test)/',
  message: 'The product ships without dev/ and test/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo|firebase)',
  message: 'This directory is pure: the backend imports it too.',
  allowTypeImports: true,
};
const FIREBASE_IMPORTS = {
  regex: '^(firebase|@/services/firebase)/',
  message: 'Screens and components get data from hooks.',
};
const COLOR_PATTERN = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i';

const HERMES_MESSAGE = 'This API is not available in every Hermes release.';
const HERMES_MISSING_PROPERTIES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatRange' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'history',
  'HTMLElement',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Use browser globals only in a .web module.' }));
/** Modules that only a .web module imports, or that check `Platform.OS` first. */
const BROWSER_GLOBAL_EXCEPTIONS = [
  'hooks/ui/useDiscardGuard.ts',
  'services/device/browserDownload.ts',
];

function restrictProductImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: OVERSIZED_IMPORTS, patterns: [DEV_IMPORTS, TOOLKIT_BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(directory, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map((name) => ({
      regex: `^@/${name}/`,
      message: `${directory}/ is in a lower layer than ${name}/.`,
    }));
  if (PURE_DIRECTORIES.includes(directory)) patterns.push(FRAMEWORK_IMPORTS);
  if (VIEW_DIRECTORIES.includes(directory)) patterns.push(FIREBASE_IMPORTS);
  return restrictProductImports([`${directory}/**`], patterns);
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These resolve or parse every imported module. TypeScript reports the same errors faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['constants/**', 'dev/**', 'test/**', 'app.config.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Define colors in constants/.',
        },
      ],
    },
  },
  {
    files: LAYERS.flat().map((directory) => `${directory}/**`),
    ignores: ['**/*.web.*', ...BROWSER_GLOBAL_EXCEPTIONS],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  restrictProductImports(['index.ts'], []),
  restrictProductImports(
    ['backend/**'],
    [
      {
        regex: `^@/(${CLIENT_DIRECTORIES.join('|')})/`,
        message: 'The backend shares only pure modules with the app.',
        allowTypeImports: true,
      },
    ],
  ),
  LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => restrictLayerImports(directory, layerIndex)),
  ),
  {
    files: ['app/navigation/{AppNavigation.tsx,areaChunk.ts}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: {
      // jest.mock factories are hoisted above imports, so they load modules with require.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
