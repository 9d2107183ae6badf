const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['dev'],
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['stores', 'database'],
  ['theme', 'locales', 'config', 'modules'],
  ['domain'],
];
const FRAMEWORK_PATTERN = {
  regex: '^(@?react|@?expo|drizzle|zustand|@tanstack|axios|i18next)',
  message: 'domain/ must not import a framework.',
};
const ZOD_PATTERN = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3: the other entry points bundle every zod locale.',
};

function restrictImports(files, directories, extraPatterns = []) {
  const layerPattern = {
    regex: `^(@|\\.\\.?)(/\\.\\.)*/(${directories.join('|')})/`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
  const patterns = [layerPattern, ZOD_PATTERN, ...extraPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'test-results',
    'screenshots',
    'server',
    'database/migrations',
    'types/api.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.property.name="transaction"], [callee.name="runGuardedWrite"]) > :function[async=true]',
          message: 'An async transaction callback does not roll back.',
        },
      ],
    },
  },
  restrictImports(['index.ts'], ['dev']),
  ...LAYERS.slice(1).map((layer, index) =>
    restrictImports(
      layer.map(directory => `${directory}/**`),
      LAYERS.slice(0, index + 1).flat(),
      layer.includes('domain') ? [FRAMEWORK_PATTERN] : []
    )
  ),
]);
