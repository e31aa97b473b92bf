import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The directories of `src/`, highest first. A layer imports from itself and from lower layers only. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'stores'],
  ['services'],
  ['pdf', 'database'],
  ['platform', 'content', 'theme'],
  ['domain'],
];

const SOURCE_IMPORT_PATTERNS = [
  { regex: '(^|/)(dev|test|benchmarks|scripts)/', message: 'src/ must not import development code.' },
  { regex: 'platform/native', message: 'Only index.js imports platform/native/. Use DeviceServices.' },
  { regex: '^\\.\\./\\.\\./', message: 'Import from another directory of src/ through "@/".' },
  { regex: '^(lucide-react-native|date-fns)$', allowTypeImports: true, message: 'Import the module by its own path.' },
  { regex: '^zod$', message: 'Import zod/v3. The default entry point adds 0.4 MB of Hermes bytecode.' },
  { regex: '^node:', message: 'Hermes has no Node.js modules.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] }] },
  };
}

const layerConfigs = LAYERS.slice(1).flatMap((directories, index) => {
  const higherDirectories = LAYERS.slice(0, index + 1).flat();
  const patterns = [
    {
      regex: `^(@|\\.\\.)/(${higherDirectories.join('|')})/(?!types$)`,
      message: `${directories.join(', ')} must not import from a higher layer.`,
    },
  ];
  if (directories.includes('domain')) {
    patterns.push({ regex: '^(react|expo|kysely|@react)', message: 'domain/ imports no React and no I/O.' });
  }
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    patterns,
  );
});

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'Iterator', 'Temporal', 'WebAssembly', 'window', 'document', 'localStorage'].map(
      (name) => ({
        name,
        message: MISSING_IN_HERMES,
      }),
    ),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
      name,
      message: 'The app makes no network requests.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'fromAsync', 'toBase64', 'fromBase64'].map((property) => ({
      property,
      message: MISSING_IN_HERMES,
    })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: MISSING_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
      message: MISSING_IN_HERMES,
    },
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'coverage', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,mts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
    },
  },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/**'], rules: { ...hermesRules, 'no-console': 'error' } },
  restrictImports(['src/**'], []),
  layerConfigs,
);
