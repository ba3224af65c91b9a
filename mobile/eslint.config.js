const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['services'],
  ['lib', 'constants'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NO_TOOLING_IMPORTS = {
  regex: '^(@|\\.|(\\.\\./)*\\.\\.)/(dev|test|e2e)(/|$)',
  message: 'Production code must not import from dev/, test/ or e2e/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherDirectory) => ({
      regex: `^(@|(\\.\\./)*\\.\\.)/${higherDirectory}(/|$)`,
      // Pure functions are typed with the API's generated types.
      allowTypeImports: higherDirectory === 'services',
      message: `${directories.join(' and ')} must not import from ${higherDirectory}.`,
    }));
  return restrictImports(
    directories.map((directory) => `${directory}/**`),
    patterns,
  );
}

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'services/api/generated']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // TypeScript checks imported names, and these rules parse every dependency to do the same.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  restrictImports(['*.tsx'], []),
  ...LAYERS.map(restrictLayerImports),
  {
    files: ['e2e/**'],
    // Playwright's fixtures call a function named `use`, which is not React's hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
