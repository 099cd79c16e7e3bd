import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { LAYERS } from './layers.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '*.config.ts'];
const APPS = ['apps/server', 'apps/mobile', 'apps/console'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const GENERATED = ['.expo', 'android', 'dist', 'ios', 'node_modules'];

/** Forbids each of a parent's folders to import from those above it. */
function layerZones([parent, layers]) {
  const entries = readdirSync(join(import.meta.dirname, parent), { withFileTypes: true });
  const unlisted = entries.find((entry) => entry.isDirectory() && ![...layers, ...GENERATED].includes(entry.name));
  if (unlisted) throw new Error(`Give ${parent}/${unlisted.name} its place in layers.js.`);
  const globs = layers.map((layer) => (layer === '*' ? `${parent}/*` : `${parent}/${layer}/**`));
  return globs.slice(1).map((target, index) => ({
    target,
    from: globs.slice(0, index + 1),
    message: 'A folder imports only from those below it in layers.js.',
  }));
}

/** Imports point one way: apps → client → core → messages. Nothing that ships imports the tooling. */
const boundaries = [
  { target: 'packages/core', from: ['packages/client', 'packages/design'] },
  { target: 'packages/messages', from: ['packages/client', 'packages/core', 'packages/design'] },
  { target: 'packages/design', from: ['packages/client', 'packages/core'] },
  { target: 'packages', from: ['apps', ...TOOLING] },
  ...APPS.map((app) => ({ target: app, from: [...APPS.filter((other) => other !== app), ...TOOLING] })),
  ...Object.entries(LAYERS).flatMap(layerZones),
];

/** Two words or more that start like a sentence. Errors and log lines are for developers, and `describe` for the API's reference. */
const SENTENCE = '/^[A-Z][a-z’]* [a-z]/';
const FOR_DEVELOPERS =
  ':matches(NewExpression[callee.name=/^(Axios|Range|Type)?Error$/], CallExpression[callee.type="Super"], CallExpression[callee.property.name=/^(describe|debug|info|warn|error)$/]) *';
const wordingInCode = [
  `Literal[value=${SENTENCE}]:not(${FOR_DEVELOPERS})`,
  `TemplateElement[value.raw=${SENTENCE}]:not(${FOR_DEVELOPERS})`,
  'JSXText[value=/[A-Za-z]{2}/]:not([value=/^\\s*[Cc]ountersign/])',
].map((selector) => ({ selector, message: 'Put what people read into packages/messages.' }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'apps/mobile/{ios,android}',
    'data',
    'dev/.sample',
    'test-results',
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'apps/*/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: 600 },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A schema and its type share one name, and the compiler already checks names and exports.
      '@typescript-eslint/no-redeclare': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.strictTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // A zod transform gives up by returning `z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: boundaries }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/{client,core}/**/*.ts'],
    // Expo reads the app's configuration by itself, so the phones' permission texts cannot come from the catalogue.
    ignores: [
      ...TESTS,
      'apps/mobile/app.config.ts',
      'apps/server/src/features/api-docs/**',
      'apps/server/src/operations/monitoring/**',
    ],
    rules: { 'no-restricted-syntax': ['error', ...wordingInCode] },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Core is handed the time.' }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Sheet or Overlay. On iOS, closing a Modal that shows another can block every touch.',
        },
        {
          name: 'react-native',
          importNames: ['Button', 'TouchableHighlight', 'TouchableOpacity', 'TouchableWithoutFeedback'],
          message: 'Use Button or Touchable from components/ui, which make a double tap act once.',
        },
      ],
    },
  },
  {
    // Jest's module factories cannot import.
    files: ['apps/mobile/test/native/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The server's pages are Preact, drawn once to a string, with HTML's own attribute names.
    files: ['apps/server/**/*.tsx'],
    rules: { 'react/jsx-key': 'off', 'react/no-unknown-property': 'off' },
  },
);
